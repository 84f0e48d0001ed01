import { CenteredScreen } from '../components/layout/ScreenFrame';
import { QueryFallback } from '../components/QueryFallback';
import { useUser } from '../hooks/useUser';
import { ListPrefetcher } from '../screens/facility/ListPrefetcher';
import { ReminderListener } from '../screens/inbox/ReminderListener';
import { LocationFormScreen } from '../screens/locations/LocationFormScreen';
import { ScheduleSync } from '../screens/tasks/ScheduleSync';
import { useListLocationsQuery } from '../store/endpoints/locations';
import { useGetProfileQuery } from '../store/endpoints/profile';
import { MainTabs } from './MainTabs';
import { ScreenStack } from './ScreenStack';
import { ACCOUNT_SCREENS } from './stacks/account';
import { COMPLIANCE_SCREENS } from './stacks/compliance';
import { FACILITY_SCREENS } from './stacks/facility';
import { LOCATION_SCREENS } from './stacks/locations';
import { LOG_SCREENS } from './stacks/logs';
import { REMINDER_SCREENS } from './stacks/reminders';
import { TASK_SCREENS } from './stacks/tasks';
import { TEMPLATE_SCREENS } from './stacks/templates';
import { VENDOR_SCREENS } from './stacks/vendors';

/** How often the user's role and locations are read again. */
const ACCESS_POLLING = { pollingInterval: 60_000, skipPollingIfUnfocused: true };

const PUSHED_SCREENS = {
  ...ACCOUNT_SCREENS,
  ...COMPLIANCE_SCREENS,
  ...FACILITY_SCREENS,
  ...LOCATION_SCREENS,
  ...LOG_SCREENS,
  ...REMINDER_SCREENS,
  ...TASK_SCREENS,
  ...TEMPLATE_SCREENS,
  ...VENDOR_SCREENS,
};

export function SignedInStack() {
  const { role } = useUser();
  const locationsQuery = useListLocationsQuery(undefined, ACCESS_POLLING);
  useGetProfileQuery(undefined, ACCESS_POLLING);

  if (!locationsQuery.data)
    return (
      <CenteredScreen>
        <QueryFallback query={locationsQuery} />
      </CenteredScreen>
    );

  const needsFirstLocation = role === 'owner' && locationsQuery.data.length === 0;
  const rootScreen = needsFirstLocation
    ? { FirstLocation: LocationFormScreen }
    : { Tabs: MainTabs };
  return (
    <>
      <ScreenStack screens={{ ...rootScreen, ...PUSHED_SCREENS }} />
      <ScheduleSync />
      <ListPrefetcher />
      <ReminderListener />
    </>
  );
}

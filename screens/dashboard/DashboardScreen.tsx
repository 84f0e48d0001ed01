import {
  canManage,
  completeDashboardLayout,
  formatDate,
  getReferenceDate,
  type Dashboard,
  type DashboardCardId,
  type User,
} from '@sidetowel/shared';
import { IconButton } from '../../components/IconButton';
import { EyeOffIcon, SlidersHorizontalIcon } from '../../components/icons';
import { ScrollContent } from '../../components/layout/scrolling';
import { TabScreen, TabTitle } from '../../components/layout/TabScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { StatusMessage } from '../../components/StatusMessage';
import { NoTasksMessage } from '../../components/tasks/NoTasksMessage';
import { useLocations } from '../../hooks/useLocations';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useNow } from '../../hooks/useNow';
import { useUser } from '../../hooks/useUser';
import { DashboardCards } from './DashboardCards';
import { NextTasksSection } from './NextTasksSection';
import { useDashboard } from './useDashboard';

const COUNTER_CARD_IDS: DashboardCardId[] = [
  'overdue',
  'dueToday',
  'upcoming',
  'expiringDocuments',
];
const STAFF_CARD_IDS: DashboardCardId[] = [...COUNTER_CARD_IDS, 'compliance', 'outOfRange'];

/** Follows the phone's clock, since it greets the person and not the location. */
function selectSalutation(now: number): string {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 17) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

function listVisibleCardIds(user: User, dashboard: Dashboard | undefined): DashboardCardId[] {
  // Empty charts would push the prompt to create tasks off the screen.
  if (!dashboard?.hasTasks) return COUNTER_CARD_IDS;
  if (!canManage(user)) return STAFF_CARD_IDS;
  return completeDashboardLayout(user.dashboardLayout).flatMap(card =>
    card.hidden ? [] : card.id,
  );
}

export function DashboardScreen() {
  const navigation = useAppNavigation();
  const user = useUser();
  const now = useNow();
  const { locations, selectedLocation } = useLocations();
  const { query, dashboard, refetch } = useDashboard(selectedLocation?.id, now);
  const today = getReferenceDate(selectedLocation ? [selectedLocation] : locations, now);
  const cardIds = listVisibleCardIds(user, dashboard);
  const customizeAction = {
    label: 'Customize dashboard',
    onPress: () => navigation.navigate('DashboardLayout'),
  };
  const canCustomize = canManage(user) && dashboard?.hasTasks;

  return (
    <TabScreen query={query}>
      <ScrollContent query={{ refetch }}>
        <TabTitle
          overline={formatDate(today, 'long')}
          title={selectSalutation(now)}
          action={
            canCustomize && (
              <IconButton icon={SlidersHorizontalIcon} color="steel" {...customizeAction} />
            )
          }
        />
        {!canManage(user) && selectedLocation && (
          <NextTasksSection locationId={selectedLocation.id} now={now} />
        )}
        {dashboard ? (
          <DashboardCards
            cardIds={cardIds}
            dashboard={dashboard}
            locationId={selectedLocation?.id}
          />
        ) : (
          <QueryFallback query={query} />
        )}
        {dashboard?.hasTasks === false && <NoTasksMessage />}
        {cardIds.length === 0 && (
          <StatusMessage
            icon={EyeOffIcon}
            title="Every card is hidden"
            action={{ ...customizeAction, label: 'Choose cards' }}
          />
        )}
      </ScrollContent>
    </TabScreen>
  );
}

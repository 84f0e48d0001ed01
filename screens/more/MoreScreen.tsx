import { canManage, ROLE_LABELS } from '@sidetowel/shared';
import {
  FileBadgeIcon,
  HardHatIcon,
  MapPinIcon,
  PhoneIcon,
  RefreshCwIcon,
  RefrigeratorIcon,
  SettingsIcon,
  UsersIcon,
} from '../../components/icons';
import { ScrollContent } from '../../components/layout/scrolling';
import { TabScreen, TabTitle } from '../../components/layout/TabScreen';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUnsentRuns } from '../../hooks/useQueuedRuns';
import { useUser } from '../../hooks/useUser';

export function MoreScreen() {
  const { navigate } = useAppNavigation();
  const user = useUser();
  const unsentCount = useUnsentRuns().length;

  return (
    <TabScreen>
      <ScrollContent>
        <TabTitle title="More" overline={user.organizationName} />
        <RowGroup>
          <ListRow
            icon={RefrigeratorIcon}
            title="Equipment"
            subtitle="Units and their maintenance"
            onPress={() => navigate('EquipmentList')}
          />
          <ListRow
            icon={HardHatIcon}
            title="Services"
            subtitle="Inspections and outside work"
            onPress={() => navigate('Services')}
          />
          <ListRow
            icon={FileBadgeIcon}
            title="Documents"
            subtitle="Licenses and food handler cards"
            onPress={() => navigate('Documents')}
          />
          <ListRow
            icon={PhoneIcon}
            title="Find Vendor"
            subtitle="Call someone in your city"
            onPress={() => navigate('FindVendor')}
          />
        </RowGroup>
        {canManage(user) && (
          <RowGroup>
            <ListRow
              icon={UsersIcon}
              title="Team"
              subtitle="Members and invites"
              onPress={() => navigate('Team')}
            />
            <ListRow
              icon={MapPinIcon}
              title="Locations"
              subtitle="Time zones and closed days"
              onPress={() => navigate('Locations')}
            />
          </RowGroup>
        )}
        <RowGroup>
          <ListRow
            icon={SettingsIcon}
            title="Settings"
            subtitle={joinDetails(user.name, ROLE_LABELS[user.role])}
            onPress={() => navigate('Settings')}
          />
          <ListRow
            icon={RefreshCwIcon}
            title="Sync"
            subtitle={unsentCount > 0 ? `${unsentCount} waiting` : 'Everything is sent'}
            onPress={() => navigate('Sync')}
          />
        </RowGroup>
      </ScrollContent>
    </TabScreen>
  );
}

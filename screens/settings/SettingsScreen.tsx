import { ROLE_LABELS } from '@sidetowel/shared';
import {
  BellIcon,
  KeyRoundIcon,
  LogOutIcon,
  StoreIcon,
  TrashIcon,
  UserMinusIcon,
} from '../../components/icons';
import { ScrollContent } from '../../components/layout/scrolling';
import { StackScreen } from '../../components/layout/StackScreen';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { useGetProfileQuery } from '../../store/endpoints/profile';
import { useSignOutPrompt } from '../auth/useSignOutPrompt';
import { MemberCard } from '../team/MemberCard';
import { TemperatureUnitCard } from './TemperatureUnitCard';

export function SettingsScreen() {
  const { navigate } = useAppNavigation();
  const user = useUser();
  const query = useGetProfileQuery();
  const promptSignOut = useSignOutPrompt();

  return (
    <StackScreen
      title="Settings"
      subtitle={joinDetails(user.organizationName, ROLE_LABELS[user.role])}
      query={query}
    >
      <ScrollContent>
        <MemberCard member={user} onPress={() => navigate('PersonalDetails')} />
        <TemperatureUnitCard />

        <SectionTitle title="Account" />
        <RowGroup>
          <ListRow
            icon={BellIcon}
            title="Notifications"
            subtitle="Reminders, push and email"
            onPress={() => navigate('ReminderPreferences')}
          />
          <ListRow
            icon={KeyRoundIcon}
            title="Change password"
            onPress={() => navigate('ChangePassword')}
          />
          <ListRow icon={LogOutIcon} title="Sign out" trailing={null} onPress={promptSignOut} />
          <ListRow
            icon={UserMinusIcon}
            tone="danger"
            title="Delete my data"
            onPress={() => navigate('DeleteMyData')}
          />
        </RowGroup>

        {user.role === 'owner' && (
          <>
            <SectionTitle title="Organization" />
            <RowGroup>
              <ListRow
                icon={StoreIcon}
                title="Rename organization"
                subtitle={user.organizationName}
                onPress={() => navigate('RenameOrganization')}
              />
              <ListRow
                icon={TrashIcon}
                tone="danger"
                title="Delete organization"
                onPress={() => navigate('DeleteOrganization')}
              />
            </RowGroup>
          </>
        )}
      </ScrollContent>
    </StackScreen>
  );
}

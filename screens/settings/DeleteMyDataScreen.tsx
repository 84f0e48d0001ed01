import { ActionButton } from '../../components/ActionButton';
import { ShieldCheckIcon } from '../../components/icons';
import { ScrollContent } from '../../components/layout/scrolling';
import { StackScreen } from '../../components/layout/StackScreen';
import { getUsableData, QueryFallback } from '../../components/QueryFallback';
import { StatusMessage } from '../../components/StatusMessage';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { useListMembersQuery } from '../../store/endpoints/members';
import { DeleteMyDataForm } from './DeleteMyDataForm';

export function DeleteMyDataScreen() {
  const navigation = useAppNavigation();
  const user = useUser();
  const query = useListMembersQuery();
  const members = getUsableData(query);

  const hasOtherOwner = members?.some(({ id, role }) => role === 'owner' && id !== user.id);
  if (user.role !== 'owner' || hasOtherOwner) return <DeleteMyDataForm />;

  return (
    <StackScreen title="Delete my data" query={query}>
      <ScrollContent>
        {members ? (
          <StatusMessage
            icon={ShieldCheckIcon}
            title="You are the only owner"
            message={`${user.organizationName} needs an owner. Hand it over first, or delete it along with your data.`}
            action={{ label: 'Choose a new owner', onPress: () => navigation.navigate('Team') }}
          >
            <ActionButton
              label="Delete organization"
              variant="destructiveText"
              size="small"
              onPress={() => navigation.navigate('DeleteOrganization')}
            />
          </StatusMessage>
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

import { canManageAccess, ROLE_LABELS, type Member } from '@sidetowel/shared';
import { LockIcon, MapPinIcon, ShieldCheckIcon, UserMinusIcon } from '../../components/icons';
import { ScrollContent } from '../../components/layout/scrolling';
import { StackScreen } from '../../components/layout/StackScreen';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Notice } from '../../components/Notice';
import { getUsableData, QueryFallback } from '../../components/QueryFallback';
import { StatusMessage } from '../../components/StatusMessage';
import { useRouteParams } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { useListMembersQuery } from '../../store/endpoints/members';
import { ROLE_DESCRIPTIONS } from './AccessFields';
import { MemberCard } from './MemberCard';
import { MemberForm } from './MemberForm';
import { useAccessText } from './useAccessText';

function ReadOnlyMember({ member }: { member: Member }) {
  const accessText = useAccessText(member);
  return (
    <>
      <MemberCard member={member} />
      <RowGroup>
        <ListRow
          icon={ShieldCheckIcon}
          title={ROLE_LABELS[member.role]}
          subtitle={ROLE_DESCRIPTIONS[member.role]}
        />
        <ListRow icon={MapPinIcon} title={accessText} />
      </RowGroup>
      <Notice
        icon={LockIcon}
        message={
          member.role === 'owner'
            ? 'Only owners can change an owner’s access.'
            : 'They also work at a location you do not manage. Ask an owner to make changes.'
        }
      />
    </>
  );
}

export function MemberScreen() {
  const { memberId } = useRouteParams<'Member'>();
  const user = useUser();
  const query = useListMembersQuery();
  const members = getUsableData(query);
  const member = members?.find(({ id }) => id === memberId);

  if (member && canManageAccess(user, member)) return <MemberForm member={member} />;
  return (
    <StackScreen title="Team member" query={query}>
      <ScrollContent query={query}>
        {!members && <QueryFallback query={query} />}
        {member && <ReadOnlyMember member={member} />}
        {members && !member && (
          <StatusMessage
            icon={UserMinusIcon}
            tone="neutral"
            title="No longer on your team"
            message="Go back to see the latest list."
          />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

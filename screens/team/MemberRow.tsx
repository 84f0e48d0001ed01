import type { Member } from '@sidetowel/shared';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { Avatar } from './Avatar';
import { useAccessText } from './useAccessText';

export function MemberRow({ member }: { member: Member }) {
  const navigation = useAppNavigation();
  const isCurrentUser = useUser().id === member.id;
  const accessText = useAccessText(member);
  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.name}
      subtitle={joinDetails(isCurrentUser && 'You', accessText)}
      onPress={() => navigation.navigate('Member', { memberId: member.id })}
    />
  );
}

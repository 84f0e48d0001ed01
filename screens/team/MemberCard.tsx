import { formatPhone, type Member } from '@sidetowel/shared';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { Typography } from '../../components/Typography';
import { Avatar } from './Avatar';

/** A member's name and contact details. */
export function MemberCard({ member, onPress }: { member: Member; onPress?(): void }) {
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={member.name} isLarge />}
        title={member.name}
        subtitle={member.email ?? undefined}
        onPress={onPress}
      >
        {member.phone ? (
          <Typography variant="caption" color="steel">
            {formatPhone(member.phone)}
          </Typography>
        ) : null}
      </ListRow>
    </RowGroup>
  );
}

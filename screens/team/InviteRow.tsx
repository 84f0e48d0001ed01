import {
  canManageAccess,
  DAY_MS,
  getInviteStatus,
  isEmailContact,
  ROLE_LABELS,
  toEpochMs,
  type Invite,
} from '@sidetowel/shared';
import pluralize from 'pluralize';
import { useState } from 'react';
import { Icon } from '../../components/Icon';
import {
  CircleXIcon,
  EllipsisIcon,
  MailIcon,
  MessageSquareIcon,
  SendIcon,
} from '../../components/icons';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { Typography } from '../../components/Typography';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAsyncAction } from '../../hooks/useFeedback';
import { useNow } from '../../hooks/useNow';
import { useUser } from '../../hooks/useUser';
import { useResendInviteMutation, useRevokeInviteMutation } from '../../store/endpoints/invites';
import { formatContact } from './team-sections';
import { useAccessText } from './useAccessText';
import { useIssuedInviteHandler } from './useIssuedInviteHandler';

function describeOpenInvite({ status, expiresAt }: Invite, now: number): string {
  const remainingMs = toEpochMs(expiresAt) - now;
  const expiryText =
    remainingMs < DAY_MS
      ? 'Expires within a day'
      : `Expires in ${pluralize('day', Math.round(remainingMs / DAY_MS), true)}`;
  return joinDetails(status === 'created' && 'Link created', expiryText);
}

export function InviteRow({ invite }: { invite: Invite }) {
  const now = useNow();
  const accessText = useAccessText(invite);
  const canManageInvite = canManageAccess(useUser(), invite);
  const handleIssuedInvite = useIssuedInviteHandler();
  const [resendInvite] = useResendInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const contactText = formatContact(invite.contact);
  const isExpired = getInviteStatus(invite, now) === 'expired';

  const [handleResend] = useAsyncAction(async () => {
    handleIssuedInvite(await resendInvite(invite.id).unwrap());
  });

  const [handleRevoke] = useConfirmedAction({
    title: 'Revoke this invite?',
    message: `The link and code for ${contactText} will stop working.`,
    confirmLabel: 'Revoke invite',
    action: () => revokeInvite(invite.id).unwrap(),
    successMessage: 'Invite revoked',
  });

  return (
    <>
      <ListRow
        icon={isEmailContact(invite.contact) ? MailIcon : MessageSquareIcon}
        tone={isExpired ? 'danger' : 'neutral'}
        title={contactText}
        titleLineCount={1}
        subtitle={joinDetails(ROLE_LABELS[invite.role], accessText)}
        trailing={canManageInvite && <Icon icon={EllipsisIcon} color="steel" />}
        onPress={canManageInvite ? () => setIsMenuOpen(true) : undefined}
      >
        <Typography variant="caption" color={isExpired ? 'danger' : 'steel'}>
          {isExpired ? 'Expired' : describeOpenInvite(invite, now)}
        </Typography>
      </ListRow>
      <MenuSheet
        title={contactText}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        actions={[
          {
            label: 'Resend',
            description: 'A new link replaces the old one',
            icon: SendIcon,
            onPress: handleResend,
          },
          {
            label: 'Revoke',
            description: 'The link stops working',
            icon: CircleXIcon,
            isDestructive: true,
            onPress: handleRevoke,
          },
        ]}
      />
    </>
  );
}

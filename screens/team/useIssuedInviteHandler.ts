import type { IssuedInvite } from '@sidetowel/shared';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppNavigation } from '../../hooks/useNavigation';
import { formatContact } from './team-sections';

/** Confirms an invite that the server delivers, or passes it on to the phone's message composer. */
export function useIssuedInviteHandler(): (invite: IssuedInvite) => void {
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  return ({ contact, smsText }) => {
    if (smsText) navigation.navigate('SmsInvite', { phone: contact, smsText });
    else showToast(`Invite on its way to ${formatContact(contact)}`);
  };
}

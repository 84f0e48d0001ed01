import { ActionButton } from '../../components/ActionButton';
import { ScreenFooter } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/scrolling';
import { StackScreen } from '../../components/layout/StackScreen';
import { Notice } from '../../components/Notice';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useUser } from '../../hooks/useUser';
import type { OpenInviteProps } from './AcceptInviteForm';
import { DeferInviteContext } from './defer-invite-context';
import { InviteSummaryCard } from './InviteSummaryCard';
import { useSignOutPrompt } from './useSignOutPrompt';

/** An open invite, as shown while a user is signed in. */
export function SwitchAccountPrompt({ code, preview }: OpenInviteProps) {
  const navigation = useAppNavigation();
  const { name, email, organizationName } = useUser();
  const deferInvite = useRequiredContext(DeferInviteContext, 'DeferInviteContext');
  const promptSignOut = useSignOutPrompt({ onConfirmed: () => deferInvite(code) });
  const isEmailInUse = preview.email === email;

  return (
    <StackScreen title="Your invite">
      <ScrollContent>
        <InviteSummaryCard preview={preview} />
        <Notice
          message={
            isEmailInUse
              ? `${email} is already your account at ${organizationName}. Ask for an invite to another email, or ask to be removed from ${organizationName} first.`
              : `This phone is signed in as ${name} (${email}). Sign out to accept the invite with a new account.`
          }
        />
      </ScrollContent>
      <ScreenFooter>
        {!isEmailInUse && <ActionButton label="Sign out and accept" onPress={promptSignOut} />}
        <ActionButton label="Not now" variant="secondary" onPress={navigation.goBack} />
      </ScreenFooter>
    </StackScreen>
  );
}

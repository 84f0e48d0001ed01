import { INVITE_PROBLEM_TEXTS, type InviteProblem } from '@sidetowel/shared';
import { TicketIcon } from '../../components/icons';
import { ScrollContent } from '../../components/layout/scrolling';
import { StackScreen } from '../../components/layout/StackScreen';
import { getUsableData, QueryFallback } from '../../components/QueryFallback';
import { StatusMessage } from '../../components/StatusMessage';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { toApiError } from '../../services/api-error';
import { usePreviewInviteQuery } from '../../store/endpoints/auth';
import { AcceptInviteForm } from './AcceptInviteForm';
import { SwitchAccountPrompt } from './SwitchAccountPrompt';

/** Registered in both stacks, because an invite link can arrive while a user is signed in. */
export function AcceptInviteScreen() {
  const navigation = useAppNavigation();
  const { code } = useRouteParams<'AcceptInvite'>();
  const isSignedIn = useAppSelector(state => state.session.user !== null);
  const query = usePreviewInviteQuery({ token: code });
  const preview = getUsableData(query);

  if (preview?.status === 'open') {
    return isSignedIn ? (
      <SwitchAccountPrompt code={code} preview={preview} />
    ) : (
      <AcceptInviteForm key={code} code={code} preview={preview} />
    );
  }

  const isCodeUnknown = query.isError && toApiError(query.error).status === 422;
  const problem: InviteProblem | undefined = isCodeUnknown ? 'unknown' : preview?.status;
  return (
    <StackScreen title="Your invite">
      <ScrollContent>
        {problem ? (
          <StatusMessage
            icon={TicketIcon}
            tone="neutral"
            {...INVITE_PROBLEM_TEXTS[problem]}
            action={{ label: isSignedIn ? 'Close' : 'Go to sign in', onPress: navigation.popToTop }}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

import pluralize from 'pluralize';
import { useAsyncAction, useFeedback, type Confirmation } from '../../hooks/useFeedback';
import { useUnsentRuns } from '../../hooks/useQueuedRuns';
import { useAppDispatch } from '../../hooks/useStore';
import { signOut } from '../../store/session-thunks';

function buildConfirmation(unsentRunCount: number): Confirmation {
  if (unsentRunCount === 0) {
    return {
      title: 'Sign out?',
      message: 'You will need your password and a connection to sign in again.',
      confirmLabel: 'Sign out',
    };
  }
  return {
    title: `${pluralize('run', unsentRunCount, true)} not sent yet`,
    message:
      'Your team cannot see unsent work. It stays on this phone and is sent the next time you sign in here.',
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

/** Returns a function that asks for confirmation, with a warning for unsent runs, and signs out. */
export function useSignOutPrompt({ onConfirmed }: { onConfirmed?(): void } = {}) {
  const dispatch = useAppDispatch();
  const { askConfirmation } = useFeedback();
  const unsentRunCount = useUnsentRuns().length;

  const [promptSignOut] = useAsyncAction(async () => {
    if (!(await askConfirmation(buildConfirmation(unsentRunCount)))) return;
    onConfirmed?.();
    await dispatch(signOut());
  });
  return promptSignOut;
}

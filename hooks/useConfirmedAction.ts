import { useAsyncAction, useFeedback, type Confirmation } from './useFeedback';

interface ConfirmedAction extends Omit<Confirmation, 'isDestructive'> {
  action(): Promise<unknown>;
  successMessage: string;
}

/** Returns a handler that asks before running a destructive `action`, and reports its outcome. */
export function useConfirmedAction({ action, successMessage, ...confirmation }: ConfirmedAction) {
  const { askConfirmation, showToast } = useFeedback();
  return useAsyncAction(async () => {
    if (!(await askConfirmation({ ...confirmation, isDestructive: true }))) return;
    await action();
    showToast(successMessage);
  });
}

import { useAsyncAction, useFeedback, type Confirmation } from '../../hooks/useFeedback';

export interface ConfirmedAction extends Confirmation {
  successMessage: string;
  action(): Promise<unknown>;
}

/** Runs a destructive action after asking, and reports its outcome. */
export function useConfirmedAction() {
  const { askConfirmation, showToast } = useFeedback();
  return useAsyncAction(async ({ action, successMessage, ...confirmation }: ConfirmedAction) => {
    if (!(await askConfirmation({ ...confirmation, isDestructive: true }))) return;
    await action();
    showToast(successMessage);
  });
}

import { useAsyncAction, useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch } from '../../hooks/useStore';
import { eraseAccountFromDevice } from '../../store/session-thunks';

/** Returns a function that erases the deleted account's data from the phone and shows `message`. */
export function useAccountDeletedHandler(message: string): () => void {
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();

  const [handleAccountDeleted] = useAsyncAction(async () => {
    await dispatch(eraseAccountFromDevice());
    showToast(message);
  });
  return handleAccountDeleted;
}

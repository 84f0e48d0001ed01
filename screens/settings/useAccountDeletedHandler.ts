import { useAsyncAction, useFeedback } from '../../hooks/useFeedback';
import { useQueuedRuns } from '../../hooks/useQueuedRuns';
import { useSessionServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../hooks/useStore';
import { ignoreFailure } from '../../services/json-storage';
import { endSession } from '../../store/session-thunks';

/** Returns a function that discards the runs that can no longer be sent, and ends the session. */
export function useAccountDeletedHandler(message: string): () => void {
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const { syncEngine } = useSessionServices();
  const queuedRuns = useQueuedRuns();

  const [handleAccountDeleted] = useAsyncAction(async () => {
    for (const { run } of queuedRuns) await ignoreFailure(syncEngine.discardRun(run.id));
    await dispatch(endSession());
    showToast(message);
  });
  return handleAccountDeleted;
}

import { useRouteParams } from '../../hooks/useNavigation';
import { useQueuedRuns } from '../../hooks/useQueuedRuns';
import { useUser } from '../../hooks/useUser';
import { fromRunSubmission } from '../../services/drafts/run-draft';
import { RunForm } from './RunForm';

/** Edits a queued run that the server refused. It keeps its id and its submitted time. */
export function FixRunScreen() {
  const { runId } = useRouteParams<'FixRun'>();
  const { tempUnit } = useUser();
  const queuedRun = useQueuedRuns().find(({ run }) => run.id === runId);
  if (!queuedRun) return null;
  return (
    <RunForm
      initialDraft={fromRunSubmission(queuedRun, tempUnit)}
      originalSubmittedAt={queuedRun.run.submittedAt}
      warning={queuedRun.errorMessage}
    />
  );
}

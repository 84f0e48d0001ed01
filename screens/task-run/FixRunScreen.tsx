import { useState } from 'react';
import { useRouteParams } from '../../hooks/useNavigation';
import { useQueuedRuns } from '../../hooks/useQueuedRuns';
import { useUser } from '../../hooks/useUser';
import { fromRunSubmission } from '../../services/drafts/run-draft';
import type { QueuedRun } from '../../services/sync/queued-run';
import { RunForm } from './RunForm';

/** The field errors of a 422, such as `answers.2.value`, keyed by the id of that answer's item. */
function getServerErrors({ run, refusals }: QueuedRun): Record<string, string> {
  const fieldErrors = Object.entries(refusals[run.id]?.fields ?? {});
  return Object.fromEntries(
    run.answers.flatMap(({ itemId }, index) =>
      fieldErrors
        .filter(([path]) => path.startsWith(`answers.${index}.`))
        .map(([, message]) => [itemId, message]),
    ),
  );
}

/** Edits a queued run that the server refused. It keeps its id and its submitted time. */
export function FixRunScreen() {
  const { runId } = useRouteParams<'FixRun'>();
  const { tempUnit } = useUser();
  const queuedRuns = useQueuedRuns();
  // A snapshot, because submitting clears the refusal while this screen is still closing.
  const [queuedRun] = useState(() => queuedRuns.find(({ run }) => run.id === runId));
  if (!queuedRun) return null;
  const serverErrors = getServerErrors(queuedRun);
  return (
    <RunForm
      initialDraft={fromRunSubmission(queuedRun, tempUnit)}
      originalSubmittedAt={queuedRun.run.submittedAt}
      serverErrors={serverErrors}
      warning={
        Object.keys(serverErrors).length > 0
          ? 'Fix the marked answers, then submit again.'
          : queuedRun.errorMessage
      }
    />
  );
}

import { RowGroup } from '../../components/lists/RowGroup';
import { useUser } from '../../hooks/useUser';
import { evaluateQueuedAnswers } from '../../services/sync/apply-queue';
import type { QueuedRun } from '../../services/sync/queued-run';
import { AuthorRow } from './AuthorRow';
import { RunAnswers } from './RunAnswers';

/** A run as this phone's queue has it. */
export function LocalRun({ queuedRun }: { queuedRun: QueuedRun }) {
  const authorName = useUser().name;
  const { run, task, files } = queuedRun;
  const { answers } = evaluateQueuedAnswers(queuedRun);
  return (
    <>
      <RowGroup>
        <AuthorRow run={{ authorName, submittedAt: run.submittedAt, timeZone: task.timeZone }} />
      </RowGroup>
      <RunAnswers items={task.items} answers={answers} files={files} />
    </>
  );
}

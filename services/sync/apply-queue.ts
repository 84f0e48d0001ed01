import {
  getSingleReading,
  getTaskStatus,
  isAnswerOutOfRange,
  type Answer,
  type Task,
  type User,
} from '@sidetowel/shared';
import type { QueuedRun, RunSubmission } from './queued-run';

export type WithQueuedRun<Base extends Task = Task> = Base & { queuedRun?: QueuedRun };

/** The answers of a queued run, judged as the server will judge them. */
export function evaluateQueuedAnswers({ run, task }: RunSubmission) {
  const itemsById = new Map(task.items.map(item => [item.id, item]));
  const answers = run.answers.map((answer): Answer => {
    const item = itemsById.get(answer.itemId);
    return { ...answer, outOfRange: item !== undefined && isAnswerOutOfRange(item, answer) };
  });
  return {
    answers,
    outOfRange: answers.some(answer => answer.outOfRange),
    skipped: answers.some(answer => answer.skipReason != null),
  };
}

function completesTask({ run, receipt }: QueuedRun, task: Task): boolean {
  if (receipt) return receipt.outcome !== 'after_miss' && receipt.outcome !== 'too_early';
  return getTaskStatus(task, run.submittedAt) !== 'missed';
}

/** Overlays the queue on a task from the server, so that a queued task never looks undone. */
export function applyQueue<Base extends Task>(
  task: Base,
  runs: QueuedRun[],
  author: Pick<User, 'id' | 'name'>,
): WithQueuedRun<Base> {
  const queuedRun = runs.filter(({ run }) => run.taskId === task.id).at(-1);
  if (!queuedRun) return task;
  if (task.completedAt !== null || !completesTask(queuedRun, task)) return { ...task, queuedRun };

  const { answers, ...flags } = evaluateQueuedAnswers(queuedRun);
  return {
    ...task,
    ...flags,
    queuedRun,
    runId: queuedRun.run.id,
    completedAt: queuedRun.run.submittedAt,
    completedBy: author.id,
    completedByName: author.name,
    reading: getSingleReading(answers),
  };
}

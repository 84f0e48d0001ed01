import { findLimitViolation } from '@sidetowel/shared';
import { getTask, listAll, submitRun } from './factories';

/** Answers the task's first item with `value` °F. An out-of-range value carries `note`. */
export function submitReading(account, task, value, note = 'Moved the food') {
  const [item] = task.items;
  const correctiveNote = findLimitViolation(value, item) ? note : undefined;
  return submitRun(account, task, { answers: [{ itemId: item.id, value, correctiveNote }] });
}

/** The task of the same template and location as `task` that is due on `dueDate`. */
export async function getTaskOnDate(account, { templateId, locationId }, dueDate) {
  const [task] = await listAll(account, '/tasks', {
    templateId,
    locationId,
    from: dueDate,
    to: dueDate,
  });
  return getTask(account, task.id);
}

import { FAKE_USERS } from '../../dev/fake-api/seed-tables';
import { buildDraft, setDraftAnswer } from '../../test/support/sync-fixtures';
import { toRunSubmission } from '../drafts/run-draft';
import { applyQueue } from './apply-queue';

const draft = setDraftAnswer(buildDraft(), 0, { text: '45', correctiveNote: 'Moved food' });
const { task } = draft;

function applyRun({ serverTask = task, submittedAt = task.dueAt, receipt = null } = {}) {
  return applyQueue(
    serverTask,
    [{ ...toRunSubmission(draft, submittedAt), receipt }],
    FAKE_USERS.staff,
  );
}

test('a queued run makes its task done, with its author and result', () => {
  expect(applyRun()).toMatchObject({
    completedAt: task.dueAt,
    completedByName: 'Sam Staff',
    reading: 45,
    outOfRange: true,
  });
});

test('an acknowledged run keeps its task done in a stale list', () => {
  expect(applyRun({ receipt: { outcome: 'counted' } }).completedAt).toBe(task.dueAt);
});

test("a coworker's completion takes precedence over a queued run", () => {
  const serverTask = { ...task, completedAt: task.opensAt, completedByName: 'Maria Manager' };
  expect(applyRun({ serverTask }).completedByName).toBe('Maria Manager');
});

test('a run submitted after the miss leaves the task missed', () => {
  expect(applyRun({ submittedAt: task.missedAt }).completedAt).toBeNull();
});

test('a run that the server judged too early leaves the task open', () => {
  expect(applyRun({ receipt: { outcome: 'too_early' } }).completedAt).toBeNull();
});

import { createMemoryDevice } from '../../test/support/memory-device';
import { buildDraft, importPhoto, setDraftAnswer } from '../../test/support/sync-fixtures';
import { convertDraftUnit, fromRunSubmission, toRunSubmission } from './run-draft';

const SUBMITTED_AT = '2027-03-01T14:00:00.000Z';

test.each([
  ['a blank reading is no answer, not zero', { text: ' ' }, null],
  ['zero is a reading', { text: '0' }, { value: 0 }],
  [
    'an out-of-range reading keeps its note',
    { text: '45', correctiveNote: 'Moved' },
    { value: 45, correctiveNote: 'Moved' },
  ],
  ['a corrected typo drops its note', { text: '38', correctiveNote: 'Moved' }, { value: 38 }],
  ['a skip replaces the reading', { text: '38', skipReason: 'Broken' }, { skipReason: 'Broken' }],
])('in a submission, %s', (_, fields, expected) => {
  const draft = setDraftAnswer(buildDraft(), 0, fields);
  expect(toRunSubmission(draft, SUBMITTED_AT).run.answers).toEqual(
    expected ? [{ itemId: draft.task.items[0].id, ...expected }] : [],
  );
});

test('a queued run turns back into the draft that it came from', async () => {
  const device = createMemoryDevice();
  const draft = {
    ...buildDraft(await importPhoto(device)),
    extraFiles: [await importPhoto(device)],
  };
  expect(fromRunSubmission(toRunSubmission(draft, SUBMITTED_AT), 'F')).toEqual(draft);
});

test('a draft typed in °F is converted after a switch to °C', () => {
  const draft = convertDraftUnit(setDraftAnswer(buildDraft(), 0, { text: '41' }), 'C');
  expect(draft.answers[draft.task.items[0].id].text).toBe('5.0');
});

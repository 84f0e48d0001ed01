import { DAY_MS } from '@sidetowel/shared';
import { createMemoryDevice } from '../../test/support/memory-device';
import { buildDraft, importPhoto, setDraftAnswer } from '../../test/support/sync-fixtures';
import { getStoredFileName } from '../local-file';
import { DraftStore } from './draft-store';

let device, drafts, photo, draft;

async function loadDrafts({ authorId = 'author', queuedRunIds = [] } = {}) {
  const store = new DraftStore(device, authorId);
  await store.loadDrafts(queuedRunIds);
  return store;
}

const findDraftAfterRestart = async options => (await loadDrafts(options)).findDraft(draft.task.id);
const listStoredFileNames = () => [...device.storedFiles.keys()];

beforeEach(async () => {
  jest.useFakeTimers();
  device = createMemoryDevice();
  drafts = await loadDrafts();
  photo = await importPhoto(device);
  draft = buildDraft(photo);
  await drafts.saveDraft(draft);
});

test('a draft survives a restart', async () => {
  expect(await findDraftAfterRestart()).toEqual(draft);
});

test('another author does not see the draft', async () => {
  expect(await findDraftAfterRestart({ authorId: 'other' })).toBeUndefined();
});

test("a correction's draft does not replace the task's draft", async () => {
  await drafts.saveDraft({ ...draft, correctsRunId: 'run', reason: 'Misread' });
  expect(await findDraftAfterRestart()).toEqual(draft);
});

test('a slow write does not overwrite a later one', async () => {
  const { setItem } = device.storage;
  jest.spyOn(device.storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise(resolve => setTimeout(resolve, 100));
    await setItem(key, value);
  });
  const expected = setDraftAnswer(draft, 0, { text: '40' });
  void drafts.saveDraft(setDraftAnswer(draft, 0, { text: '4' }));
  void drafts.saveDraft(expected);
  await jest.runAllTimersAsync();
  expect(await findDraftAfterRestart()).toEqual(expected);
});

test('a draft that was queued just before a crash is dropped, and its photo is kept', async () => {
  expect(await findDraftAfterRestart({ queuedRunIds: [draft.runId] })).toBeUndefined();
  expect(listStoredFileNames()).toEqual([getStoredFileName(photo)]);
});

test('retaking a photo deletes the earlier one', async () => {
  const retakenPhoto = await importPhoto(device);
  await drafts.saveDraft(setDraftAnswer(draft, 1, { photo: retakenPhoto }));
  expect(listStoredFileNames()).toEqual([getStoredFileName(retakenPhoto)]);
});

test('a failed save keeps the photo that the stored draft refers to', async () => {
  device.isStorageFull = true;
  await expect(drafts.saveDraft(setDraftAnswer(draft, 1, { photo: null }))).rejects.toThrow();
  expect(listStoredFileNames()).toEqual([getStoredFileName(photo)]);
});

test('discarding a draft deletes its record and its photo', async () => {
  await drafts.discardDraft(draft);
  expect([device.storedValues.size, device.storedFiles.size]).toEqual([0, 0]);
});

test('a draft expires after 30 days', async () => {
  jest.advanceTimersByTime(30 * DAY_MS + 1);
  await loadDrafts();
  expect([device.storedValues.size, device.storedFiles.size]).toEqual([0, 0]);
});

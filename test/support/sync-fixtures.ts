import { randomUUID } from 'node:crypto';
import { buildItem, buildTask } from '../../dev/fake-api/seed-tables';
import { BLANK_ANSWER, createDraft } from '../../services/drafts/run-draft';
import { getStoredFileName } from '../../services/local-file';
import { PICKED_PHOTO } from './memory-device';

/** Copies a photo into the device's file storage, as the picker hook does. */
export async function importPhoto(device) {
  const { uri, ...details } = PICKED_PHOTO;
  const photo = { ...details, id: randomUUID(), kind: 'photo' };
  await device.files.importFile(uri, getStoredFileName(photo));
  return photo;
}

export function setDraftAnswer(draft, itemIndex, fields) {
  const itemId = draft.task.items[itemIndex].id;
  return { ...draft, answers: { ...draft.answers, [itemId]: { ...BLANK_ANSWER, ...fields } } };
}

/** The draft of a new task, with a reading of 38 °F and `photo` in its optional photo item. */
export function buildDraft(photo = null) {
  const task = buildTask({
    items: [
      buildItem({ label: 'Walk-in cooler', type: 'temp', maxTemp: 41 }),
      buildItem({ label: 'Display', type: 'photo', required: false }),
    ],
  });
  const draft = setDraftAnswer(createDraft(randomUUID(), task, 'F'), 0, { text: '38' });
  return setDraftAnswer(draft, 1, { photo });
}

import { PDF_BYTES } from './factories';

export const PDF_FILE = { name: 'scan.pdf', mimeType: 'application/pdf', buffer: PDF_BYTES };

/** Opens one of the areas under the More tab, signed in as `account`. */
export async function openArea(app, account, areaName) {
  await app.open(account);
  await app.openTab('More');
  await app.openRow(new RegExp(`^${areaName}`));
}

export async function attachFile(app, file, sourceLabel = 'Choose a file') {
  await app.press('Add a photo, video or file');
  await app.pickFile(sourceLabel, file);
}

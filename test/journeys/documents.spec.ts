import { DocumentEntity } from '@sidetowel/server/documents/entities/document.entity';
import { addDays, MEGABYTE, MINUTE_MS } from '@sidetowel/shared';
import { attachFile, openArea, PDF_FILE } from '../support/facility-driver';
import { createDocument, uploadPdf } from '../support/facility-factories';
import { createImage, createLocation, createOrganization, listAll } from '../support/factories';
import { expect, test } from '../support/journey';

// The phone's date is ahead of the location's and the server's.
test.use({ timezoneId: 'Pacific/Auckland' });

let owner, manager, staff, location;

test.beforeEach(async ({ server }) => {
  ({ owner, manager, staff, location } = await createOrganization(server));
});

async function startNewCard(app) {
  await openArea(app, manager, 'Documents');
  await app.press('Add a document');
  await app.pickDateTime('Expiry date', '2027-03-21');
}

test('acceptance check 7, document expiry', async ({ app }) => {
  await app.open(owner);
  const counter = app.getRow('Expiring documents');
  await expect(counter).toHaveText(/^0/);

  await app.openTab('More');
  await app.openRow(/^Documents/);
  await app.press('Add document');
  await app.chooseOption('Team member', 'Sam Staff');
  await app.pickDateTime('Expiry date', '2027-03-21');
  await app.press('Save document');
  await expect(app.getRow('Sam Staff · 20 days left')).toHaveText(/Food handler card.*Expiring/);

  await app.press('Back');
  await app.openTab('Dashboard');
  await expect(counter).toHaveText(/^1/);
  await counter.click();
  await expect(app.getRow('Food handler card')).toHaveCount(1);
});

test('an open list changes status at the location’s midnight', async ({ app, server }) => {
  await createDocument(owner, location, { name: 'First card', expiresAt: '2027-03-01' });
  await createDocument(owner, location, { name: 'Second card', expiresAt: '2027-04-01' });
  server.clock.set('2027-03-01T23:55:00-05:00');
  await openArea(app, manager, 'Documents');
  const rows = app.getRow(/(First|Second) card/);
  await expect(rows).toHaveText([/Last day today.*Expiring/, /Valid/]);
  await app.expectAccessible();

  await app.advanceClocks(5 * MINUTE_MS);
  await expect(rows).toHaveText([/Expired 1\sday ago/, /30\sdays left.*Expiring/]);
});

test('renewing with a photo keeps the earlier version', async ({ app }) => {
  await createDocument(owner, location, { attachmentIds: [(await uploadPdf(owner)).id] });
  await openArea(app, manager, 'Documents');
  await app.openRow('Food handler card');
  await app.press('Renew');
  await app.pickDateTime('New expiry date', '2030-12-31');
  const photo = {
    name: 'card.jpg',
    mimeType: 'image/jpeg',
    buffer: await createImage().toBuffer(),
  };
  await attachFile(app, photo, 'Choose a photo');
  await expect(app.getButton('Remove card.jpg')).toBeVisible();
  await app.press('Save renewal');

  await expect(app.getText('Renewed Mar 1, 2027 by Maria Manager')).toBeVisible();
  await expect(app.getText('Dec 31, 2030')).toBeVisible();
  await expect(app.getRow(/^Open /)).toHaveText([/card\.jpg/, /scan\.pdf/]);
});

test('an edit does not undo a renewal made while the form was open', async ({ app }) => {
  const { id } = await createDocument(owner, location);
  await openArea(app, manager, 'Documents');
  await app.openRow('Food handler card');
  await app.press('Edit');
  await app.getField('Holder’s name').fill('Lee Chen');
  const file = await uploadPdf(owner);
  await owner.post(`/documents/${id}/renew`, { expiresAt: '2030-12-31', attachmentIds: [file.id] });
  await app.press('Save document');

  await expect(app.getText('Document saved')).toBeVisible();
  expect(await listAll(owner, '/documents')).toMatchObject([
    { holderName: 'Lee Chen', expiresAt: '2030-12-31', fileUrl: file.url },
  ]);
});

test('a default name follows a change of kind', async ({ app }) => {
  await createDocument(owner, location);
  await openArea(app, manager, 'Documents');
  await app.openRow('Food handler card');
  await app.press('Edit');
  await app.chooseOption('Kind', 'License');
  await app.press('Save document');

  await expect(app.getByRole('heading', 'License')).toBeVisible();
});

test('a file that is too large is refused before the upload', async ({ app }) => {
  await startNewCard(app);
  await attachFile(app, { ...PDF_FILE, buffer: Buffer.alloc(20 * MEGABYTE + 1) });
  await expect(app.getText('This file is too large. The limit is 20 MB')).toBeVisible();
  await expect(app.getButton('Expiry date: Mar 21, 2027')).toBeVisible();
});

test('a file that the server refuses is named, and the form saves without it', async ({ app }) => {
  await startNewCard(app);
  await attachFile(app, { ...PDF_FILE, buffer: Buffer.from('Plain text') });
  await expect(app.getButton('Remove scan.pdf')).toBeVisible();
  await app.press('Save document');
  await expect(app.getText('scan.pdf: This type of file cannot be attached').first()).toBeVisible();

  await app.press('Remove scan.pdf');
  await app.press('Save document');
  await expect(app.getRow('20 days left')).toBeVisible();
});

test('a save without a connection keeps the form and its file for a retry', async ({
  app,
  context,
}) => {
  await startNewCard(app);
  await attachFile(app, PDF_FILE);
  await expect(app.getButton('Remove scan.pdf')).toBeVisible();
  await context.setOffline(true);
  await app.press('Save document');
  await expect(app.getText('This needs a connection')).toBeVisible();

  await context.setOffline(false);
  await app.press('Save document');
  await expect(app.getText('Document saved')).toBeVisible();
  expect(await listAll(owner, '/documents')).toMatchObject([
    { attachments: [{ name: 'scan.pdf' }] },
  ]);
});

test('staff read a listed license offline, without controls to change it', async ({
  app,
  context,
}) => {
  await createDocument(owner, location, { kind: 'license', name: 'Health permit' });
  await openArea(app, staff, 'Documents');
  await expect(app.getRow('Health permit')).toBeVisible();
  await context.setOffline(true);
  await app.openRow('Health permit');

  await expect(app.getText('305 days left')).toBeVisible();
  await expect(app.getRow(/^(Add document|Edit|Renew|Delete document)$/)).toHaveCount(0);
});

test('search under all locations finds a document beyond the loaded pages', async ({
  app,
  server,
}) => {
  const cards = Array.from({ length: 200 }, (_, index) => ({
    orgId: location.orgId,
    locationId: location.id,
    kind: 'food_handler',
    name: `Card ${index}`,
    expiresAt: addDays('2027-06-01', index),
  }));
  await server.database.insert(DocumentEntity, cards);
  const airport = await createLocation(owner, { name: 'Airport' });
  await createDocument(owner, airport, { holderName: 'Zoë Park', expiresAt: '2030-01-01' });
  await openArea(app, owner, 'Documents');
  await expect(app.getRow('Card 0')).toBeVisible();

  await app.getField('Search documents').pressSequentially('zoe');
  await expect(app.getRow('Until')).toHaveText([/Zoë Park.*Airport/]);
});

import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createOwner, listAll } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';

const SCRIPT_PATH = path.join(__dirname, '../../dist/vendors/import-vendors.js');

const server = setUpTestServer();

/** Runs the compiled command with a relative path, and with DATABASE_URL as its only setting. */
async function runImport(rows) {
  const { filesDirectory, databaseUrl } = server.settings;
  await writeFile(
    path.join(filesDirectory, 'vendors.csv'),
    ['name,category,city,phone', ...rows].join('\n'),
  );
  const options = { cwd: filesDirectory, env: { DATABASE_URL: databaseUrl } };
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [SCRIPT_PATH, 'vendors.csv'],
    options,
  );
  return stdout;
}

const listVendors = async city => listAll(await createOwner(server), '/vendors', { city });

test('imported vendors join the shared directory', async () => {
  await runImport(['Ace Air,hvac,Chicago,(312) 555-0142']);
  expect(await listVendors('Chicago')).toMatchObject([
    { orgId: null, category: 'HVAC', phone: '+13125550142' },
  ]);
});

test('a second run adds nothing', async () => {
  const rows = ['Ace Air,HVAC,Denver,3035550142'];
  await runImport(rows);
  expect(await runImport(rows)).toBe('Added 0 vendors; 1 already in the directory.\n');
});

test('one invalid row prevents the whole import', async () => {
  await expect(
    runImport(['Ace Air,HVAC,Boston,6175550142', 'Bay Air,HVAC,Boston,555']),
  ).rejects.toThrow(/Row 3: phone "555".*\nNothing was imported/);
  expect(await listVendors('Boston')).toEqual([]);
});

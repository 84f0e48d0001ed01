import { readSettings } from '@sidetowel/server/config/settings';
import { signIn } from '../../test/support/accounts';
import { requireBody } from '../../test/support/api-client';
import { listAll } from '../../test/support/factories';
import { setUpTestServer, START_INSTANT } from '../../test/support/test-server';
import { DEMO_LOGINS, DEMO_OWNER, DEMO_PASSWORD } from './logins';
import { seedDemoIfEmpty } from './seed-demo';

jest.spyOn(console, 'log').mockImplementation();

const server = setUpTestServer({
  restoreData(environment) {
    const settings = readSettings({ ...environment, LOG_LEVEL: 'error' });
    return seedDemoIfEmpty(settings, Date.parse(START_INSTANT));
  },
});

async function createDemoClient({ email }) {
  const { token } = await requireBody(signIn(server, email, DEMO_PASSWORD));
  return server.createClient(token);
}

test.each(DEMO_LOGINS)('the $role login has tasks due today', async login => {
  const client = await createDemoClient(login);
  expect(await listAll(client, '/tasks', { group: 'due_today' })).not.toEqual([]);
});

test('every service has a vendor', async () => {
  const services = await listAll(await createDemoClient(DEMO_OWNER), '/services');
  expect(services).not.toEqual([]);
  expect(services.filter(service => !service.vendorId)).toEqual([]);
});

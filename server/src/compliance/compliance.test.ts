import { DAY_MS } from '@sidetowel/shared';
import { createOrganization, createTask, submitRun } from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let owner, staff, location;

beforeEach(async () => {
  ({ owner, staff, location } = await createOrganization(server));
});

test('the most missed template comes first', async () => {
  await submitRun(staff, await createTask(owner, location, { title: 'Cooler' }));
  await createTask(owner, location, { title: 'Drains' });
  server.clock.advance(3 * DAY_MS);
  expect((await owner.get('/compliance')).body.mostMissed).toMatchObject([
    { title: 'Drains', missedCount: 2, dueCount: 3, locationIds: [location.id] },
    { title: 'Cooler', missedCount: 1, dueCount: 3, locationIds: [location.id] },
  ]);
});

test('staff get 403', async () => {
  expect((await staff.get('/compliance')).status).toBe(403);
});

test.each(['8', 'week', ''])('days=%j gets a 422 that names the choices', async days => {
  expect(await owner.get('/compliance', { days })).toMatchObject({
    status: 422,
    body: { fields: { days: 'Use 7, 30 or 90' } },
  });
});

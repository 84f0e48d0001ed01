import { DAY_MS, HOUR_MS } from '@sidetowel/shared';
import { Client } from 'pg';
import { requireBody } from '../../../test/support/api-client';
import { createDocument } from '../../../test/support/facility-factories';
import {
  createLocation,
  createMember,
  createOrganization,
  createTask,
  createTemplate,
  submitRun,
} from '../../../test/support/factories';
import { submitReading } from '../../../test/support/reading-factories';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let owner, manager, staff, location;

beforeEach(async () => {
  ({ owner, manager, staff, location } = await createOrganization(server));
});

const getDashboard = (account, query) => requireBody(account.get('/dashboard', query));
const listNames = ({ locations }) => locations.map(({ name }) => name);

async function countDashboardQueries() {
  const spy = jest.spyOn(Client.prototype, 'query');
  await getDashboard(owner);
  const queryCount = spy.mock.calls.length;
  spy.mockRestore();
  return queryCount;
}

test('a new organization has counters at 0 and no percentage', async () => {
  expect(await getDashboard(owner)).toMatchObject({
    overdue: 0,
    dueToday: 0,
    upcoming: 0,
    expiringDocuments: 0,
    compliancePercent: null,
    hasTasks: false,
  });
});

test('a template whose first task is weeks away is not an empty dashboard', async () => {
  await createTemplate(owner, [location.id], { recurrence: { type: 'monthly', monthDay: 28 } });
  expect((await getDashboard(staff)).hasTasks).toBe(true);
});

test('the number of queries does not grow with locations', async () => {
  await submitReading(staff, await createTask(owner, location), 45);
  const expectedCount = await countDashboardQueries();
  for (const timeZone of ['America/Chicago', 'America/Denver', 'Europe/Paris']) {
    const added = await createLocation(owner, { name: timeZone, timeZone });
    await submitReading(owner, await createTask(owner, added), 45);
  }
  expect(expectedCount).toBeGreaterThan(0);
  expect(await countDashboardQueries()).toBe(expectedCount);
});

describe('with a second location that has an overdue task', () => {
  let riverside;

  beforeEach(async () => {
    riverside = await createLocation(owner, { name: 'Riverside' });
    await createTask(owner, riverside);
    await submitRun(staff, await createTask(owner, location));
    server.clock.advance(3 * HOUR_MS);
  });

  test('the owner sees the worst location first', async () => {
    expect(listNames(await getDashboard(owner))).toEqual(['Riverside', 'Downtown']);
  });

  test('a manager sees only their own location', async () => {
    const dashboard = await getDashboard(manager, { locationId: location.id });
    expect(listNames(dashboard)).toEqual(['Downtown']);
  });

  test('a manager of both gets both in the ranking, and the figures of the requested one', async () => {
    const districtManager = await createMember(owner, 'manager', [location.id, riverside.id]);
    expect(await getDashboard(districtManager, { locationId: location.id })).toMatchObject({
      overdue: 0,
      compliancePercent: 100,
      locations: [{ name: 'Riverside' }, { name: 'Downtown' }],
    });
  });

  test('an archived location leaves the figures', async () => {
    await requireBody(owner.patch(`/locations/${riverside.id}`, { archived: true }));
    expect(await getDashboard(owner)).toMatchObject({ overdue: 0, compliancePercent: 100 });
  });
});

describe('an out-of-range reading', () => {
  let task, run;

  beforeEach(async () => {
    task = await createTask(owner, location);
    run = await submitReading(staff, task, 45);
  });

  test('is listed with its limit and note', async () => {
    expect((await getDashboard(owner)).outOfRangeReadings).toMatchObject([
      {
        runId: run.id,
        label: 'Walk-in cooler',
        value: 45,
        maxTemp: 41,
        correctiveNote: 'Moved the food',
      },
    ]);
  });

  test('leaves the list after 7 days', async () => {
    server.clock.advance(7 * DAY_MS);
    expect((await getDashboard(owner)).outOfRangeReadings).toEqual([]);
  });

  test('leaves the list when it is corrected', async () => {
    await submitRun(manager, task, { correctsRunId: run.id, reason: 'Typed 45 for 38' });
    expect((await getDashboard(owner)).outOfRangeReadings).toEqual([]);
  });
});

describe('the document counts', () => {
  beforeEach(async () => {
    for (const expiresAt of ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01']) {
      await createDocument(owner, location, { kind: 'food_handler', holderName: 'Lee', expiresAt });
    }
  });

  test('separate expiring from expired, and leave out valid documents', async () => {
    expect(await getDashboard(owner)).toMatchObject({ expiringDocuments: 2, expiredDocuments: 1 });
  });

  test("leave out other people's cards for staff", async () => {
    expect(await getDashboard(staff)).toMatchObject({ expiringDocuments: 0, expiredDocuments: 0 });
  });
});

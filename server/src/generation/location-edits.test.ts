import { listDates } from '@sidetowel/shared';
import { createEquipment } from '../../../test/support/facility-factories';
import {
  createLocation,
  createOwner,
  createTemplate,
  updateTemplate,
} from '../../../test/support/factories';
import {
  generateTasks,
  listDueDates,
  listTemplateTasks,
  setNewYorkTime,
  updateLocation,
} from '../../../test/support/generation';
import { setUpTestServer } from '../../../test/support/test-server';

const WINDOW_DATES = listDates('2027-03-01', '2027-03-14');

const server = setUpTestServer();
let owner, downtown, airport, template;

// Each test starts on Monday, March 1 at 09:00, with a daily template due at 10:00.
beforeEach(async () => {
  owner = await createOwner(server);
  downtown = await createLocation(owner);
  airport = await createLocation(owner, { name: 'Airport' });
  template = await createTemplate(owner, [downtown.id, airport.id]);
});

const listTasks = (location = downtown) =>
  listTemplateTasks(owner, template, { locationId: location.id });

async function listDatesWithoutTask() {
  const dueDates = await listDueDates(owner, template, { locationId: downtown.id });
  return WINDOW_DATES.filter(date => !dueDates.includes(date));
}

describe('closures', () => {
  test('a closed weekday has no daily task', async () => {
    await updateLocation(owner, downtown, { closedWeekdays: [1] });
    expect(await listDatesWithoutTask()).toEqual(['2027-03-01', '2027-03-08']);
  });

  test('a closed date has no daily task', async () => {
    await updateLocation(owner, downtown, { closedDates: ['2027-03-04'] });
    expect(await listDatesWithoutTask()).toEqual(['2027-03-04']);
  });

  test('with Mondays closed, Monday 01:00 stays and Tuesday 01:00 is removed', async () => {
    await updateLocation(owner, downtown, { closedWeekdays: [1] });
    template = await createTemplate(owner, [downtown.id], { dueTime: '01:00' });
    expect(await listDatesWithoutTask()).toEqual(['2027-03-02', '2027-03-09']);
  });

  test('a weekly template keeps its tasks on a closed day', async () => {
    await updateTemplate(owner, template, { recurrence: { type: 'weekly', weekdays: [1] } });
    await updateLocation(owner, downtown, { closedWeekdays: [1] });
    expect(await listTasks()).toMatchObject([{ dueDate: '2027-03-01' }, { dueDate: '2027-03-08' }]);
  });

  test('closing today keeps a task that is already due', async () => {
    setNewYorkTime(server, '2027-03-01', '13:00');
    await updateLocation(owner, downtown, { closedWeekdays: [1] });
    expect(await listDatesWithoutTask()).toEqual(['2027-03-08']);
  });

  test('reopening a day restores the same tasks', async () => {
    const tasks = await listTasks();
    await updateLocation(owner, downtown, { closedWeekdays: [1] });
    await updateLocation(owner, downtown, { closedWeekdays: [] });
    expect(await listTasks()).toEqual(tasks);
  });

  test('the job skips a closed date that enters the window later', async () => {
    await updateLocation(owner, downtown, { closedDates: ['2027-03-15'] });
    setNewYorkTime(server, '2027-03-03', '00:00');
    await generateTasks(server);
    expect(
      await listDueDates(owner, template, { locationId: downtown.id, from: '2027-03-15' }),
    ).toEqual(['2027-03-16']);
  });
});

describe('a time zone change', () => {
  test('moves pending tasks and keeps their ids', async () => {
    const [{ id }] = await listTasks();
    await updateLocation(owner, downtown, { timeZone: 'America/Los_Angeles' });
    expect((await listTasks())[0]).toMatchObject({
      id,
      timeZone: 'America/Los_Angeles',
      dueAt: '2027-03-01T18:00:00.000Z',
    });
  });

  test.each(['Europe/London', 'Pacific/Kiritimati'])(
    "to %s does not make today's task late",
    async timeZone => {
      const [todayTask] = await listTasks();
      await updateLocation(owner, downtown, { timeZone });
      expect((await listTasks())[0]).toEqual(todayTask);
    },
  );

  test('writes no row of another location', async () => {
    // xmin is the id of the transaction that last wrote a row.
    const listRowVersions = () =>
      server.database.query('SELECT xmin FROM tasks WHERE location_id = $1', [airport.id]);
    const rowVersions = await listRowVersions();
    await updateLocation(owner, downtown, { timeZone: 'America/Chicago' });
    expect(await listRowVersions()).toEqual(rowVersions);
  });
});

describe('archiving a location', () => {
  beforeEach(() => updateLocation(owner, downtown, { archived: true }));

  test('hides the pending tasks of that location only', async () => {
    expect(await listTasks(downtown)).toEqual([]);
    expect(await listTasks(airport)).toHaveLength(14);
  });

  test("and restoring it brings back today's task but no past day", async () => {
    setNewYorkTime(server, '2027-03-03', '10:01');
    await updateLocation(owner, downtown, { archived: false });
    expect(await listDatesWithoutTask()).toEqual(['2027-03-01', '2027-03-02']);
  });
});

describe('a template that names equipment', () => {
  let barUnit, kitchenUnit, airportUnit;

  beforeEach(async () => {
    barUnit = await createEquipment(owner, downtown, { name: 'Bar' });
    kitchenUnit = await createEquipment(owner, downtown, { name: 'Kitchen' });
    airportUnit = await createEquipment(owner, airport, { name: 'Kiosk' });
    template = await createTemplate(owner, [], {
      equipmentIds: [barUnit.id, kitchenUnit.id, airportUnit.id],
    });
  });

  async function listEquipmentNames(location, date) {
    const tasks = await listTemplateTasks(owner, template, {
      locationId: location.id,
      from: date,
      to: date,
    });
    return tasks.map(task => task.equipmentName).sort();
  }

  test("makes one task per piece, at that piece's location", async () => {
    expect(await listEquipmentNames(downtown, '2027-03-01')).toEqual(['Bar', 'Kitchen']);
    expect(await listEquipmentNames(airport, '2027-03-01')).toEqual(['Kiosk']);
  });

  test('is extended for each piece', async () => {
    setNewYorkTime(server, '2027-03-02', '00:00');
    await generateTasks(server);
    expect(await listEquipmentNames(downtown, '2027-03-15')).toEqual(['Bar', 'Kitchen']);
  });

  test('hides the tasks of a piece that an edit removes', async () => {
    await updateTemplate(owner, template, { equipmentIds: [kitchenUnit.id] });
    expect(await listTemplateTasks(owner, template)).toMatchObject(
      Array(14).fill({ equipmentId: kitchenUnit.id }),
    );
  });

  test('hides the tasks of a retired piece', async () => {
    await owner.patch(`/equipment/${barUnit.id}`, { retired: true });
    expect(await listEquipmentNames(downtown, '2027-03-02')).toEqual(['Kitchen']);
  });

  test('makes one task per location once it names none', async () => {
    await updateTemplate(owner, template, { equipmentIds: [] });
    expect(await listEquipmentNames(downtown, '2027-03-02')).toEqual([null]);
  });
});

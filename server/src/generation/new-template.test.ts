import { listDates } from '@sidetowel/shared';
import {
  createLocation,
  createOwner,
  createTemplate,
  getTask,
} from '../../../test/support/factories';
import { listDueDates, listTemplateTasks, setNewYorkTime } from '../../../test/support/generation';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let owner, downtown;

/** Signs up after setting the clock, because a session does not outlast a jump of months. */
async function signUpAt(date, time) {
  setNewYorkTime(server, date, time);
  owner = await createOwner(server);
  downtown = await createLocation(owner);
}

async function createTasks(overrides) {
  return listTemplateTasks(owner, await createTemplate(owner, [downtown.id], overrides));
}

describe('on Monday, March 1 at 09:00', () => {
  beforeAll(() => signUpAt('2027-03-01', '09:00'));

  test.each([
    [{ type: 'daily' }, listDates('2027-03-01', '2027-03-14')],
    [{ type: 'daily', startDate: '2027-03-02' }, listDates('2027-03-02', '2027-03-14')],
    [{ type: 'daily', startDate: '2027-02-01' }, listDates('2027-03-01', '2027-03-14')],
    [
      { type: 'weekly', weekdays: [0, 3] },
      ['2027-03-03', '2027-03-07', '2027-03-10', '2027-03-14'],
    ],
    [{ type: 'monthly', monthDay: 14 }, ['2027-03-14']],
    [{ type: 'monthly', monthDay: 15 }, []],
    [{ type: 'every_n_days', interval: 5 }, ['2027-03-01', '2027-03-06', '2027-03-11']],
    [{ type: 'every_n_days', interval: 10, startDate: '2027-02-25' }, ['2027-03-07']],
    [{ type: 'once' }, ['2027-03-01']],
    [{ type: 'once', startDate: '2027-03-09' }, ['2027-03-09']],
  ])('%j generates its dates within 14 days', async (recurrence, expected) => {
    const tasks = await createTasks({ recurrence });
    expect(tasks.map(task => task.dueDate)).toEqual(expected);
  });

  test("today's task is generated even when its time has passed", async () => {
    const [task] = await createTasks({ dueTime: '06:00' });
    expect(task).toMatchObject({ dueDate: '2027-03-01', status: 'overdue' });
  });

  test('a task stores its local date and its four instants', async () => {
    const [task] = await createTasks();
    expect(task).toMatchObject({
      dueDate: '2027-03-01',
      opensAt: '2027-03-01T05:00:00.000Z',
      dueAt: '2027-03-01T15:00:00.000Z',
      overdueAt: '2027-03-01T17:00:00.000Z',
      missedAt: '2027-03-03T05:00:00.000Z',
    });
  });

  test.each([
    ['2027-03-01', '11:59', 'pending'],
    ['2027-03-01', '12:00', 'overdue'],
    ['2027-03-02', '23:59', 'overdue'],
    ['2027-03-03', '00:00', 'missed'],
  ])('on %s at %s a 10:00 task is %s, without any job', async (date, time, expected) => {
    const [task] = await createTasks();
    setNewYorkTime(server, date, time);
    expect((await getTask(owner, task.id)).status).toBe(expected);
  });

  test('a 01:00 task with opensHoursBefore 4 opens the evening before', async () => {
    const [, task] = await createTasks({ dueTime: '01:00', opensHoursBefore: 4 });
    expect(task).toMatchObject({ dueDate: '2027-03-02', opensAt: '2027-03-02T02:00:00.000Z' });
  });

  test('a monthly task with opensHoursBefore 72 opens three days before', async () => {
    const [task] = await createTasks({
      recurrence: { type: 'monthly', monthDay: 10 },
      opensHoursBefore: 72,
    });
    expect(task.opensAt).toBe('2027-03-07T15:00:00.000Z');
  });
});

test.each([
  ['2027-03-13', '10:00', '2027-03-13T15:00:00.000Z'],
  ['2027-03-14', '10:00', '2027-03-14T14:00:00.000Z'],
  ['2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
])('around a clock change, %s %s has one task, due at %s', async (date, dueTime, dueAt) => {
  await signUpAt(date, '00:00');
  const tasks = await createTasks({ dueTime });
  expect(tasks.filter(task => task.dueDate === date)).toMatchObject([{ dueAt }]);
});

describe('when it is March 1 in New York and March 2 in Tokyo', () => {
  let tokyo;

  beforeEach(async () => {
    await signUpAt('2027-03-01', '20:00');
    tokyo = await createLocation(owner, { name: 'Ginza', timeZone: 'Asia/Tokyo' });
  });

  async function createDatesByLocation(recurrence) {
    const template = await createTemplate(owner, [downtown.id, tokyo.id], { recurrence });
    return {
      newYork: await listDueDates(owner, template, { locationId: downtown.id }),
      tokyo: await listDueDates(owner, template, { locationId: tokyo.id }),
    };
  }

  test('each location gets 14 days from its own today', async () => {
    expect(await createDatesByLocation({ type: 'daily' })).toEqual({
      newYork: listDates('2027-03-01', '2027-03-14'),
      tokyo: listDates('2027-03-02', '2027-03-15'),
    });
  });

  test.each([{ type: 'once' }, { type: 'every_n_days', interval: 90 }])(
    'the default start date of %j gives both locations a task',
    async recurrence => {
      expect(await createDatesByLocation(recurrence)).toEqual({
        newYork: ['2027-03-02'],
        tokyo: ['2027-03-02'],
      });
    },
  );

  test('a one-off on March 1 is refused with the name of the location that is past it', async () => {
    await expect(createDatesByLocation({ type: 'once', startDate: '2027-03-01' })).rejects.toThrow(
      'That date has passed at Ginza',
    );
  });
});

import {
  addDays,
  calculateTaskInstants,
  COMPLIANCE_WINDOW_DAYS,
  countDaysBetween,
  createTaskCounters,
  getCompliancePercent,
  getLocalDate,
  getPreviousWindowRange,
  getTaskComplianceCounts,
  getTaskGroup,
  getWindowRange,
  HOUR_MS,
  listWindowPeriods,
  sumComplianceCounts,
  TASK_COUNTER_GROUPS,
  COMPLIANCE_COUNT_FILTERS,
} from '@sidetowel/shared';
import fc from 'fast-check';
import { requireBody } from '../../../test/support/api-client';
import {
  createLocation,
  createOwner,
  createTemplate,
  listAll,
  PASSWORD,
} from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';
import { TaskEntity } from '../tasks/entities/task.entity';

/** These zones are never all on the same date. */
const TIME_ZONES = [
  'America/New_York',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
];
const TEMPLATE_TITLES = ['Cooler', 'Drains', 'Closing'];
const DST_START_DATE = '2027-03-14';

const server = setUpTestServer();
let owner, locations, templates;

beforeAll(async () => {
  owner = await createOwner(server);
  locations = await Promise.all(
    TIME_ZONES.map(timeZone => createLocation(owner, { name: timeZone, timeZone })),
  );
  templates = await Promise.all(
    TEMPLATE_TITLES.map(title => createTemplate(owner, [locations[0].id], { title })),
  );
});

function buildTask({ location, template, dayOffset, dueTime, hidden, completion }) {
  const { timeZone } = location;
  const dueDate = addDays(DST_START_DATE, dayOffset);
  const instants = calculateTaskInstants({ dueDate, dueTime, timeZone, opensHoursBefore: null });
  return {
    ...instants,
    ...completion?.flags,
    orgId: location.orgId,
    locationId: location.id,
    templateId: template.id,
    templateVersion: 1,
    templateVersions: [1],
    category: template.category,
    earliestOpensAt: instants.opensAt,
    completedAt: completion && new Date(instants.overdueAt.getTime() + completion.delayMs),
    timeZone,
    dueDate,
    hidden,
  };
}

/** `now` is within 1 ms of an instant at which a task changes status or a local day ends. */
function createScenarioArbitrary() {
  const completion = fc.record({
    delayMs: fc.constantFrom(-3 * HOUR_MS, -1, 0, 1),
    flags: fc.record({ outOfRange: fc.boolean(), skipped: fc.boolean(), syncedLate: fc.boolean() }),
  });
  const task = fc
    .record({
      location: fc.constantFrom(...locations),
      template: fc.constantFrom(...templates),
      dayOffset: fc.oneof(fc.integer({ min: -15, max: 10 }), fc.integer({ min: -190, max: 0 })),
      dueTime: fc.constantFrom('00:00', '02:30', '10:00', '22:00', '23:59'),
      hidden: fc.constantFrom(false, false, false, true),
      completion: fc.option(completion, { freq: 2 }),
    })
    .map(buildTask);
  return fc
    .record({
      tasks: fc.uniqueArray(task, {
        minLength: 100,
        maxLength: 200,
        selector: ({ locationId, templateId, dueDate }) => locationId + templateId + dueDate,
      }),
      boundaryName: fc.constantFrom('opensAt', 'overdueAt', 'missedAt'),
      boundaryOffsetMs: fc.constantFrom(-1, 0, 1),
      days: fc.constantFrom(...COMPLIANCE_WINDOW_DAYS),
      scope: fc.constantFrom({}, { locationId: locations[0].id }),
    })
    .map(({ boundaryName, boundaryOffsetMs, ...scenario }) => ({
      ...scenario,
      now: scenario.tasks[0][boundaryName].getTime() + boundaryOffsetMs,
    }));
}

/** Stores each random history, then calls `check` with the tasks that the request can see. */
function checkScenarios(runCount, check) {
  const property = fc.asyncProperty(createScenarioArbitrary(), async scenario => {
    const { locationId } = scenario.scope;
    await server.database.clear(TaskEntity);
    await server.database.insert(TaskEntity, scenario.tasks);
    server.clock.set(scenario.now);
    const tasks = scenario.tasks.filter(
      task => !task.hidden && (!locationId || task.locationId === locationId),
    );
    await check({ ...scenario, tasks, account: await signIn() });
  });
  return fc.assert(property, { seed: 5, numRuns: runCount, endOnFailure: true });
}

/** A session would expire when the clock moves by months between scenarios. */
async function signIn() {
  const credentials = { email: owner.user.email, password: PASSWORD };
  const { token } = await requireBody(server.createClient().post('/auth/signin', credentials));
  return server.createClient(token);
}

function countTasksInRange(tasks, now, { fromDayOffset, toDayOffset }) {
  const tasksInRange = tasks.filter(task => {
    const dayOffset = countDaysBetween(getLocalDate(now, task.timeZone), task.dueDate);
    return dayOffset >= fromDayOffset && dayOffset <= toDayOffset;
  });
  return sumComplianceCounts(tasksInRange.map(task => getTaskComplianceCounts(task, now)));
}

test('the dashboard equals the shared rule applied task by task', () =>
  checkScenarios(30, async ({ account, tasks, now, scope }) => {
    const groups = tasks.map(task => getTaskGroup(task, now, getLocalDate(now, task.timeZone)));
    const counts = countTasksInRange(tasks, now, getWindowRange(7));
    expect(await requireBody(account.get('/dashboard', scope))).toMatchObject({
      ...createTaskCounters(
        name => groups.filter(group => group === TASK_COUNTER_GROUPS[name]).length,
      ),
      counts,
      compliancePercent: getCompliancePercent(counts),
      dailyCounts: listWindowPeriods(7).map(period => countTasksInRange(tasks, now, period)),
    });
  }));

test('the report equals the shared rule applied task by task', () =>
  checkScenarios(30, async ({ account, tasks, now, scope, days }) => {
    const report = await requireBody(account.get('/compliance', { ...scope, days }));
    const range = getWindowRange(days);
    expect(report.counts).toEqual(countTasksInRange(tasks, now, range));
    expect(report.previousCounts).toEqual(
      countTasksInRange(tasks, now, getPreviousWindowRange(days)),
    );
    for (const location of report.locations) {
      const locationTasks = tasks.filter(task => task.locationId === location.id);
      expect(location).toMatchObject({
        counts: countTasksInRange(locationTasks, now, range),
        periodPercents: listWindowPeriods(days).map(period =>
          getCompliancePercent(countTasksInRange(locationTasks, now, period)),
        ),
      });
    }
    for (const { id } of templates) {
      const templateTasks = tasks.filter(task => task.templateId === id);
      const missedCount = report.mostMissed.find(template => template.id === id)?.missedCount ?? 0;
      expect(missedCount).toBe(countTasksInRange(templateTasks, now, range).missed);
    }
  }));

test('every dashboard counter equals the length of its list', () =>
  checkScenarios(15, async ({ account, scope }) => {
    const dashboard = await requireBody(account.get('/dashboard', scope));
    for (const [name, group] of Object.entries(TASK_COUNTER_GROUPS)) {
      const list = await listAll(account, '/tasks', { ...scope, group, current: true });
      expect(list).toHaveLength(dashboard[name]);
    }
  }));

test('every count of the report equals the length of its list', () =>
  checkScenarios(10, async ({ account, scope, days }) => {
    const { counts } = await requireBody(account.get('/compliance', { ...scope, days }));
    for (const [name, filters] of Object.entries(COMPLIANCE_COUNT_FILTERS)) {
      const list = await listAll(account, '/tasks', {
        ...scope,
        ...getWindowRange(days),
        ...filters,
      });
      expect(list).toHaveLength(counts[name]);
    }
  }));

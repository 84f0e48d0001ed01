import { addDays, getLocalDate, isScheduledOn, listDates, toInstant } from '@sidetowel/shared';
import fc from 'fast-check';
import { generateTasks } from '../../../test/support/generation';
import { runScenario, scenarios } from '../../../test/support/generation-scenario';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();

const getKey = ({ locationId, dueDate }) => `${locationId} ${dueDate}`;
const listVisibleTasks = ({ tasks }) => tasks.filter(task => !task.hidden);

function listActiveLocations({ template, locations }) {
  return locations.filter(
    ({ id, archived }) => !archived && !template.archived && template.locationIds.includes(id),
  );
}

/** The occurrences that `state` schedules after `state.now`, through the window at `windowInstant`. */
function listFutureOccurrences(state, windowInstant = state.now) {
  const { template, now } = state;
  return listActiveLocations(state).flatMap(location => {
    const { id: locationId, timeZone } = location;
    return listDates(
      getLocalDate(now, timeZone),
      addDays(getLocalDate(windowInstant, timeZone), 13),
    )
      .filter(dueDate => isScheduledOn(template, location, dueDate))
      .map(dueDate => ({
        locationId,
        dueDate,
        dueAt: toInstant(dueDate, template.dueTime, timeZone),
      }))
      .filter(({ dueAt }) => dueAt > now);
  });
}

function expectNoDuplicate({ after }) {
  expect(new Set(after.tasks.map(getKey)).size).toBe(after.tasks.length);
}

function expectNoGap({ before, after }) {
  const elapsedOccurrences = listFutureOccurrences(before, after.now).filter(
    ({ dueAt }) => dueAt <= after.now,
  );
  const expectedKeys = [...elapsedOccurrences, ...listFutureOccurrences(after)].map(getKey);
  const visibleKeys = new Set(listVisibleTasks(after).map(getKey));
  expect(expectedKeys.filter(key => !visibleKeys.has(key))).toEqual([]);
}

function expectNoDeletedTask({ before, after }) {
  const ids = new Set(after.tasks.map(task => task.id));
  expect(before.tasks.filter(task => !ids.has(task.id))).toEqual([]);
}

function expectDoneAndPastTasksUnchanged({ action, before, after }) {
  const tasksById = new Map(after.tasks.map(task => [task.id, task]));
  const isCompletedByAction = task =>
    action.type === 'completeTask' && !task.completedAt && tasksById.get(task.id).completedAt;
  const expectedTasks = listVisibleTasks(before)
    .filter(task => task.completedAt || task.dueAt <= after.now)
    .filter(task => !isCompletedByAction(task));
  expect(expectedTasks.map(task => tasksById.get(task.id))).toEqual(expectedTasks);
}

function expectPendingTasksOnSchedule({ after }) {
  const { template, now } = after;
  const pendingTasks = listVisibleTasks(after).filter(
    task => !task.completedAt && task.dueAt > now,
  );
  for (const task of pendingTasks) {
    const location = listActiveLocations(after).find(({ id }) => id === task.locationId);
    expect(location).toBeDefined();
    expect(task.templateVersion).toBe(template.version);
    // A monthly template can retain one date of its previous rule.
    if (template.recurrence.type !== 'monthly')
      expect(isScheduledOn(template, location, task.dueDate)).toBe(true);
    const dueAt = toInstant(task.dueDate, template.dueTime, location.timeZone);
    if (dueAt > now) expect(task.dueAt).toEqual(dueAt);
  }
}

/** The final task rows, without the ids that differ between two runs of a scenario. */
function listComparableTasks(transitions) {
  const { locations, tasks } = transitions.at(-1).after;
  const omittedIds = {
    id: null,
    orgId: null,
    templateId: null,
    locationId: null,
    runId: null,
    completedBy: null,
  };
  return locations.map(location =>
    tasks.filter(task => task.locationId === location.id).map(task => ({ ...task, ...omittedIds })),
  );
}

test('random edits, archives, completions and clock moves keep the schedule consistent', async () => {
  await fc.assert(
    fc.asyncProperty(scenarios, async scenario => {
      const transitions = await runScenario(server, scenario, async applyAction => {
        await applyAction();
        await generateTasks(server);
      });
      for (const transition of transitions) {
        expectNoDuplicate(transition);
        expectNoGap(transition);
        expectNoDeletedTask(transition);
        expectDoneAndPastTasksUnchanged(transition);
        expectPendingTasksOnSchedule(transition);
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('two servers generating during each edit give the same tasks as one server', async () => {
  const secondServer = await server.startInstance();
  await fc.assert(
    fc.asyncProperty(scenarios, async scenario => {
      const sequential = await runScenario(server, scenario, async applyAction => {
        await generateTasks(server);
        await applyAction();
      });
      const concurrent = await runScenario(server, scenario, applyAction =>
        Promise.all([applyAction(), generateTasks(server), generateTasks(secondServer)]),
      );
      expect(listComparableTasks(concurrent)).toEqual(listComparableTasks(sequential));
    }),
    { seed: 2, numRuns: 5 },
  );
});

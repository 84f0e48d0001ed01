import fc from 'fast-check';
import { setUpTestServer } from '../support/test-server';
import { createFakeBackend, createServerBackend } from './backends';
import { schedules } from './schedules';
import { Simulation } from './simulation';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULES ?? 300);
const SERVER_SCHEDULE_COUNT = Number(process.env.SYNC_SERVER_SCHEDULES ?? 15);

const server = setUpTestServer();

/** Returns the number of accepted submits. */
async function checkSchedule(backend, steps) {
  const simulation = new Simulation(backend);
  await simulation.runSchedule(steps);
  const unsentRuns = await simulation.drainQueues();
  const storedRuns = await backend.listStoredRuns();
  const listRunsOfEntry = entry => storedRuns.filter(run => run.entry === entry);

  expect(unsentRuns).toEqual([]);
  for (const run of simulation.acceptedRuns) expect(listRunsOfEntry(run.entry)).toEqual([run]);
  for (const { entry, authorId } of storedRuns) {
    expect(simulation.submittedEntries).toContain(entry);
    expect(listRunsOfEntry(entry)).toHaveLength(1);
    expect(entry).toContain(authorId);
  }
  return simulation.acceptedRuns.length;
}

describe.each([
  ['the in-memory API', SCHEDULE_COUNT, createFakeBackend],
  ['the real server', SERVER_SCHEDULE_COUNT, () => createServerBackend(server)],
])('against %s, over %d schedules of faults', (_, numRuns, createBackend) => {
  const timeoutMs = 120_000 + numRuns * 5000;

  test(
    'every accepted submit is stored exactly once, under its author, with its photos',
    async () => {
      let acceptedCount = 0;
      await fc.assert(
        fc.asyncProperty(schedules, async steps => {
          acceptedCount += await checkSchedule(await createBackend(), steps);
        }),
        { seed: SEED, numRuns, unbiased: true },
      );
      // An engine that accepted nothing would satisfy the property.
      expect(acceptedCount).toBeGreaterThan(numRuns);
    },
    timeoutMs,
  );
});

import { setTimeout } from 'node:timers/promises';

const BLOCK_TIMEOUT_MS = 20_000;

const COUNT_BLOCKED_QUERIES_SQL = `
  SELECT count(*) FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

async function waitForBlockedQueries(database, expectedCount) {
  const signal = AbortSignal.timeout(BLOCK_TIMEOUT_MS);
  while ((await database.query(COUNT_BLOCKED_QUERIES_SQL))[0].count < expectedCount) {
    await setTimeout(10, undefined, { signal });
  }
}

/**
 * Blocks `startFirst` at its first query on `tableName`, until `startSecond` is blocked too.
 * Resolves to the results of both.
 */
export async function runOverlapping({ database }, tableName, startFirst, startSecond) {
  const pendingResults = await database.transaction(async transaction => {
    await transaction.query(`LOCK TABLE ${tableName}`);
    const pendingFirst = startFirst();
    await waitForBlockedQueries(database, 1);
    const pendingSecond = startSecond();
    await waitForBlockedQueries(database, 2);
    return [pendingFirst, pendingSecond];
  });
  return Promise.all(pendingResults);
}

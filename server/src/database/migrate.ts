import type { DataSource } from 'typeorm';

/** Runs pending migrations under an advisory lock, so that servers can start concurrently. */
export async function migrateDatabase(dataSource: DataSource): Promise<void> {
  await dataSource.transaction(async transaction => {
    await transaction.query("SELECT pg_advisory_xact_lock(hashtext('sidetowel.migrations'))");
    await dataSource.runMigrations();
  });
}

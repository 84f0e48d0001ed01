import type { MigrationInterface, QueryRunner } from 'typeorm';

/** The indexes that TypeORM's decorators cannot express. */
export class TaskIndexes1799366400001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE UNIQUE INDEX tasks_occurrence_key
      ON tasks (template_id, due_date, location_id, equipment_id) NULLS NOT DISTINCT`);
    // Covers the compliance aggregates and task list ordering, which then skip the table.
    await queryRunner.query(`
      CREATE INDEX tasks_location_due_date_index ON tasks (location_id, due_date)
      INCLUDE (
        id, template_id, due_at, overdue_at, missed_at, completed_at,
        hidden, out_of_range, skipped, synced_late
      )`);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP INDEX tasks_location_due_date_index, tasks_occurrence_key');
  }
}

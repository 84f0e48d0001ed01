import { MigrationInterface, QueryRunner } from 'typeorm';

export class TaskOrgIndex1799442347920 implements MigrationInterface {
  name = 'TaskOrgIndex1799442347920';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE INDEX "IDX_76b557cb4d99598b2e839624a0" ON "tasks" ("org_id", "due_date")
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_76b557cb4d99598b2e839624a0"
        `);
  }
}

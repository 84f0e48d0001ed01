import { MigrationInterface, QueryRunner } from 'typeorm';

export class LogIndexes1799439399845 implements MigrationInterface {
  name = 'LogIndexes1799439399845';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_2788bcc64837dd57d3f10c0ce5"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3b45c9e1d1922bc379fedf3bd8"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_838cdfa48a5585164a171e65c9"
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_1e74ce6678db9b2a4163229d69" ON "task_runs" ("location_id", "submitted_date")
            WHERE out_of_range
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_2eb7c622da365e0869abc966aa" ON "task_runs" ("org_id", "submitted_date", "submitted_at", "id")
            WHERE (
                    out_of_range
                    OR skipped
                    OR late
                    OR synced_late
                    OR clock_adjusted
                    OR corrected
                    OR outcome <> 'counted'
                )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3fee3e211ce9839c56991f586e" ON "task_runs" (
                "location_id",
                "submitted_date",
                "submitted_at",
                "id"
            )
            WHERE (
                    out_of_range
                    OR skipped
                    OR late
                    OR synced_late
                    OR clock_adjusted
                    OR corrected
                    OR outcome <> 'counted'
                )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_308875aae15bcbe66293216a05" ON "task_runs" (
                "template_id",
                "location_id",
                "submitted_date",
                "submitted_at",
                "id"
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6f4f45923199c2ac874f379fed" ON "task_runs" ("org_id", "submitted_date", "submitted_at", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_33692699b99385f62e29c8ce77" ON "task_runs" (
                "location_id",
                "submitted_date",
                "submitted_at",
                "id"
            )
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            DROP INDEX "public"."IDX_33692699b99385f62e29c8ce77"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6f4f45923199c2ac874f379fed"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_308875aae15bcbe66293216a05"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3fee3e211ce9839c56991f586e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_2eb7c622da365e0869abc966aa"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_1e74ce6678db9b2a4163229d69"
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_838cdfa48a5585164a171e65c9" ON "task_runs" USING btree ("id", "location_id", "submitted_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3b45c9e1d1922bc379fedf3bd8" ON "task_runs" USING btree ("id", "org_id", "submitted_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_2788bcc64837dd57d3f10c0ce5" ON "task_runs" USING btree ("location_id", "submitted_at")
            WHERE out_of_range
        `);
  }
}

import type { MigrationInterface, QueryRunner } from 'typeorm';

export class InitialSchema1799366400000 implements MigrationInterface {
  name = 'InitialSchema1799366400000';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "attachments" (
                "id" uuid NOT NULL,
                "org_id" uuid NOT NULL,
                "uploader_id" uuid NOT NULL,
                "owner_type" text,
                "owner_id" uuid,
                "location_id" uuid,
                "storage_key" uuid,
                "name" text NOT NULL DEFAULT '',
                "mime" text NOT NULL DEFAULT '',
                "size" integer NOT NULL DEFAULT '0',
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "deleted" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_5e1f050bcff31e3084a1d662412" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9403d0d47d30f1ecbd57bf2e3e" ON "attachments" ("id")
            WHERE deleted
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_0386e4410c072d920cdce2909b" ON "attachments" ("org_id", "location_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_4ada7487bbd009d753963948e4" ON "attachments" ("owner_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "organizations" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "name" text NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_6b031fcd0863e3f6b44230163f9" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "users" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "org_id" uuid NOT NULL,
                "name" text NOT NULL,
                "email" text NOT NULL,
                "phone" text,
                "password_hash" text NOT NULL,
                "role" text NOT NULL,
                "location_ids" uuid array NOT NULL DEFAULT '{}',
                "temp_unit" text NOT NULL DEFAULT 'F',
                "dashboard_layout" jsonb,
                "notification_preferences" jsonb NOT NULL DEFAULT '{}',
                "removed_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_de32f67375342f989ffaf7d42f" ON "users" ("email")
            WHERE removed_at IS NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7736d31adfa83067726711974d" ON "users" ("org_id", "name")
        `);
    await queryRunner.query(`
            CREATE TABLE "sessions" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "token_hash" text NOT NULL,
                "user_id" uuid NOT NULL,
                "last_used_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "push_token" text,
                CONSTRAINT "UQ_abaa9e068cdd390bc5210f79884" UNIQUE ("token_hash"),
                CONSTRAINT "PK_3238ef96f18b355b671619111bc" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_085d540d9f418cfbdc7bd55bb1" ON "sessions" ("user_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "locations" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "org_id" uuid NOT NULL,
                "name" text NOT NULL,
                "city" text NOT NULL,
                "time_zone" text NOT NULL,
                "closed_weekdays" smallint array NOT NULL DEFAULT '{}',
                "closed_dates" text array NOT NULL DEFAULT '{}',
                "archived" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_7cc1c9e3853b94816c094825e74" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6247516ca827b21f7f47b4d0f6" ON "locations" ("org_id", "name")
        `);
    await queryRunner.query(`
            CREATE TABLE "templates" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "org_id" uuid NOT NULL,
                "version" integer NOT NULL,
                "title" text NOT NULL,
                "category" text NOT NULL,
                "instructions" text NOT NULL,
                "items" jsonb NOT NULL,
                "recurrence" jsonb NOT NULL,
                "due_time" text NOT NULL,
                "opens_hours_before" integer,
                "location_ids" uuid array NOT NULL,
                "equipment_ids" uuid array NOT NULL,
                "default_assignee_id" uuid,
                "default_role" text,
                "archived" boolean NOT NULL,
                CONSTRAINT "PK_515948649ce0bbbe391de702ae5" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d5ddcff095b6e550e0ba2e0d61" ON "templates" ("org_id", "title")
        `);
    await queryRunner.query(`
            CREATE TABLE "generation_cursors" (
                "template_id" uuid NOT NULL,
                "location_id" uuid NOT NULL,
                "generated_through" date NOT NULL,
                "next_generation_at" TIMESTAMP WITH TIME ZONE,
                "retained_date" date,
                CONSTRAINT "PK_c382751da6e076a5ffd844320ba" PRIMARY KEY ("template_id", "location_id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_34f9a029f20db8ad663ea8b7f8" ON "generation_cursors" ("next_generation_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "equipment" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "org_id" uuid NOT NULL,
                "location_id" uuid NOT NULL,
                "name" text NOT NULL,
                "type" text NOT NULL,
                "install_date" date,
                "notes" text NOT NULL DEFAULT '',
                "retired" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_0722e1b9d6eb19f5874c1678740" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_9fea02382cdd57670673dec458" ON "equipment" ("org_id", "name")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3dc95b72ac49dbcf91942a9905" ON "equipment" ("location_id", "name")
        `);
    await queryRunner.query(`
            CREATE TABLE "task_runs" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "org_id" uuid NOT NULL,
                "location_id" uuid NOT NULL,
                "task_id" uuid NOT NULL,
                "template_id" uuid NOT NULL,
                "template_version" integer NOT NULL,
                "author_id" uuid NOT NULL,
                "answers" jsonb NOT NULL,
                "submitted_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "submitted_date" date NOT NULL,
                "received_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "outcome" text NOT NULL,
                "corrects_run_id" uuid,
                "reason" text,
                "out_of_range" boolean NOT NULL,
                "skipped" boolean NOT NULL,
                "late" boolean NOT NULL,
                "synced_late" boolean NOT NULL,
                "clock_adjusted" boolean NOT NULL,
                "corrected" boolean NOT NULL DEFAULT false,
                "alert_pending" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_52c37d0e12c4de37ae7bbff7850" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_461f897da9bb9a3a8d8f8aeea2" ON "task_runs" ("received_at")
            WHERE alert_pending
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_2788bcc64837dd57d3f10c0ce5" ON "task_runs" ("location_id", "submitted_at")
            WHERE out_of_range
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3b45c9e1d1922bc379fedf3bd8" ON "task_runs" ("org_id", "submitted_at", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_838cdfa48a5585164a171e65c9" ON "task_runs" ("location_id", "submitted_at", "id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_33f9addf6e998af00182fe2633" ON "task_runs" ("task_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "tasks" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "org_id" uuid NOT NULL,
                "location_id" uuid NOT NULL,
                "template_id" uuid NOT NULL,
                "template_version" integer NOT NULL,
                "template_versions" integer array NOT NULL,
                "category" text NOT NULL,
                "equipment_id" uuid,
                "time_zone" text NOT NULL,
                "due_date" date NOT NULL,
                "opens_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "earliest_opens_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "due_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "overdue_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "missed_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "assignee_id" uuid,
                "assignee_role" text,
                "assigned_manually" boolean NOT NULL DEFAULT false,
                "hidden" boolean NOT NULL DEFAULT false,
                "completed_at" TIMESTAMP WITH TIME ZONE,
                "completed_by" uuid,
                "synced_late" boolean NOT NULL DEFAULT false,
                "run_id" uuid,
                "reading" double precision,
                "out_of_range" boolean NOT NULL DEFAULT false,
                "skipped" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_8d12ff38fcc62aaba2cab748772" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_fd419876dbdbceb6123b28f41c" ON "tasks" ("due_at")
            WHERE completed_at IS NULL
                AND NOT hidden
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_2093133fa8debf74acc2539b59" ON "tasks" ("equipment_id", "due_date")
            WHERE equipment_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE TABLE "template_versions" (
                "template_id" uuid NOT NULL,
                "version" integer NOT NULL,
                "title" text NOT NULL,
                "category" text NOT NULL,
                "instructions" text NOT NULL,
                "items" jsonb NOT NULL,
                CONSTRAINT "PK_e7d4ea0bee357b340b1bf971d37" PRIMARY KEY ("template_id", "version")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "users"
            ADD CONSTRAINT "FK_0a13270cd3101fd16b8000e00d4" FOREIGN KEY ("org_id") REFERENCES "organizations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions"
            ADD CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "locations"
            ADD CONSTRAINT "FK_674420bda64055b8520843dffac" FOREIGN KEY ("org_id") REFERENCES "organizations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "templates"
            ADD CONSTRAINT "FK_cdf32981fabd206bed2754ded98" FOREIGN KEY ("org_id") REFERENCES "organizations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "generation_cursors"
            ADD CONSTRAINT "FK_7d6573de8a242b0e80e6d75351c" FOREIGN KEY ("template_id") REFERENCES "templates"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "generation_cursors"
            ADD CONSTRAINT "FK_9b3d64882a97591a74620bab6eb" FOREIGN KEY ("location_id") REFERENCES "locations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "equipment"
            ADD CONSTRAINT "FK_2a4a482ff9c910f9ba15f53b547" FOREIGN KEY ("location_id") REFERENCES "locations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "task_runs"
            ADD CONSTRAINT "FK_af1d154e62dfa45128c448d0df7" FOREIGN KEY ("location_id") REFERENCES "locations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "tasks"
            ADD CONSTRAINT "FK_bd23b73e3ea4a22ed15a773a697" FOREIGN KEY ("location_id") REFERENCES "locations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "template_versions"
            ADD CONSTRAINT "FK_d747f429f90a051a017094521b0" FOREIGN KEY ("template_id") REFERENCES "templates"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "template_versions" DROP CONSTRAINT "FK_d747f429f90a051a017094521b0"
        `);
    await queryRunner.query(`
            ALTER TABLE "tasks" DROP CONSTRAINT "FK_bd23b73e3ea4a22ed15a773a697"
        `);
    await queryRunner.query(`
            ALTER TABLE "task_runs" DROP CONSTRAINT "FK_af1d154e62dfa45128c448d0df7"
        `);
    await queryRunner.query(`
            ALTER TABLE "equipment" DROP CONSTRAINT "FK_2a4a482ff9c910f9ba15f53b547"
        `);
    await queryRunner.query(`
            ALTER TABLE "generation_cursors" DROP CONSTRAINT "FK_9b3d64882a97591a74620bab6eb"
        `);
    await queryRunner.query(`
            ALTER TABLE "generation_cursors" DROP CONSTRAINT "FK_7d6573de8a242b0e80e6d75351c"
        `);
    await queryRunner.query(`
            ALTER TABLE "templates" DROP CONSTRAINT "FK_cdf32981fabd206bed2754ded98"
        `);
    await queryRunner.query(`
            ALTER TABLE "locations" DROP CONSTRAINT "FK_674420bda64055b8520843dffac"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19"
        `);
    await queryRunner.query(`
            ALTER TABLE "users" DROP CONSTRAINT "FK_0a13270cd3101fd16b8000e00d4"
        `);
    await queryRunner.query(`
            DROP TABLE "template_versions"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_2093133fa8debf74acc2539b59"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_fd419876dbdbceb6123b28f41c"
        `);
    await queryRunner.query(`
            DROP TABLE "tasks"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_33f9addf6e998af00182fe2633"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_838cdfa48a5585164a171e65c9"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3b45c9e1d1922bc379fedf3bd8"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_2788bcc64837dd57d3f10c0ce5"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_461f897da9bb9a3a8d8f8aeea2"
        `);
    await queryRunner.query(`
            DROP TABLE "task_runs"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3dc95b72ac49dbcf91942a9905"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9fea02382cdd57670673dec458"
        `);
    await queryRunner.query(`
            DROP TABLE "equipment"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_34f9a029f20db8ad663ea8b7f8"
        `);
    await queryRunner.query(`
            DROP TABLE "generation_cursors"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d5ddcff095b6e550e0ba2e0d61"
        `);
    await queryRunner.query(`
            DROP TABLE "templates"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6247516ca827b21f7f47b4d0f6"
        `);
    await queryRunner.query(`
            DROP TABLE "locations"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_085d540d9f418cfbdc7bd55bb1"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7736d31adfa83067726711974d"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_de32f67375342f989ffaf7d42f"
        `);
    await queryRunner.query(`
            DROP TABLE "users"
        `);
    await queryRunner.query(`
            DROP TABLE "organizations"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_4ada7487bbd009d753963948e4"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_0386e4410c072d920cdce2909b"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_9403d0d47d30f1ecbd57bf2e3e"
        `);
    await queryRunner.query(`
            DROP TABLE "attachments"
        `);
  }
}

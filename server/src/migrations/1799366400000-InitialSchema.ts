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
                "deletion_pending" boolean NOT NULL DEFAULT false,
                CONSTRAINT "PK_a3ffb1c0c8416b9fc6f907b7433" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f63d20a40f9e5702b12be68aa2" ON "users" ("id")
            WHERE deletion_pending
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_de32f67375342f989ffaf7d42f" ON "users" ("email")
            WHERE removed_at IS NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_7736d31adfa83067726711974d" ON "users" ("org_id", "name")
        `);
    await queryRunner.query(`
            CREATE TABLE "password_resets" (
                "user_id" uuid NOT NULL,
                "code_hash" text NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_f7a4c3bc48f24df007936d217be" PRIMARY KEY ("user_id")
            )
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
            CREATE INDEX "IDX_c769e269d66c78fdb94e9989af" ON "sessions" ("push_token")
            WHERE push_token IS NOT NULL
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
            CREATE TABLE "documents" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "org_id" uuid NOT NULL,
                "location_id" uuid NOT NULL,
                "kind" text NOT NULL,
                "name" text NOT NULL,
                "holder_id" uuid,
                "holder_name" text,
                "expires_at" date NOT NULL,
                "remind_days_before" integer NOT NULL DEFAULT '30',
                CONSTRAINT "PK_ac51aa5181ee2036f5ca482857c" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6778e73ed11de4e0fb100d5751" ON "documents" ("holder_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3375b197c09c39d9ff50c66d29" ON "documents" ("expires_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_285eddd15337136d31d5a31ac7" ON "documents" ("location_id", "expires_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "document_renewals" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "recorded_by_id" uuid NOT NULL,
                "document_id" uuid NOT NULL,
                "previous_expires_at" date NOT NULL,
                "renewed_on" date NOT NULL,
                CONSTRAINT "PK_337378b5dc381b2679d475d3fc0" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c51a8f69c8bde7b772a60a7e84" ON "document_renewals" ("document_id")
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
            CREATE TABLE "invites" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "org_id" uuid NOT NULL,
                "contact" text NOT NULL,
                "role" text NOT NULL,
                "location_ids" uuid array NOT NULL,
                "status" text NOT NULL,
                "code_hash" text NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "inviter_id" uuid NOT NULL,
                "accepted_user_id" uuid,
                CONSTRAINT "UQ_b2d755b74c2711d049158dbd81d" UNIQUE ("code_hash"),
                CONSTRAINT "PK_aa52e96b44a714372f4dd31a0af" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b27246599b4b5d0dca1f6405d1" ON "invites" ("expires_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_12bce5464cef5fc465a6872f3f" ON "invites" ("org_id", "contact")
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
            CREATE TABLE "outbox_messages" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "org_id" uuid NOT NULL,
                "channel" text NOT NULL,
                "recipient" text NOT NULL,
                "content" jsonb NOT NULL,
                "named_user_ids" uuid array NOT NULL,
                "attempt_count" integer NOT NULL DEFAULT '0',
                "next_attempt_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_0171348f527c64b137e4d4f5b66" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f08cf5f63a764f55d1cedbc09a" ON "outbox_messages" ("channel", "expires_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "deadline_scans" (
                "location_id" uuid NOT NULL,
                "scanned_date" date NOT NULL,
                CONSTRAINT "PK_11c5f607a0ab3287d5d91639ac6" PRIMARY KEY ("location_id")
            )
        `);
    await queryRunner.query(`
            CREATE TABLE "vendors" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "org_id" uuid,
                "shared" boolean NOT NULL DEFAULT false,
                "name" text NOT NULL,
                "category" text NOT NULL,
                "city" text NOT NULL,
                "city_key" text NOT NULL,
                "phone" text NOT NULL,
                CONSTRAINT "CHK_e0dd8eb77c716697441c43ac87" CHECK (shared = (org_id IS NULL)),
                CONSTRAINT "PK_9c956c9797edfae5c6ddacc4e6e" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_c3cc6928bce934af6c1ff713a2" ON "vendors" ("city_key", "category", "name", "phone")
            WHERE org_id IS NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_6dbb5c7cdb6e9cbbb4c21552fc" ON "vendors" ("org_id", "city_key")
        `);
    await queryRunner.query(`
            CREATE TABLE "services" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "org_id" uuid NOT NULL,
                "location_id" uuid NOT NULL,
                "category" text NOT NULL,
                "vendor_id" uuid,
                "interval_days" integer NOT NULL,
                "last_done_at" date,
                "next_due_at" date NOT NULL,
                "first_due_at" date NOT NULL,
                "notes" text NOT NULL DEFAULT '',
                CONSTRAINT "PK_ba2d347a3168a296416c6c5ccb2" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_96586745892ee3f0d000775099" ON "services" ("vendor_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_a559498344549f97b1cb4b514e" ON "services" ("next_due_at")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_b114c87aa6f13056bae243dbe8" ON "services" ("location_id", "next_due_at")
        `);
    await queryRunner.query(`
            CREATE TABLE "reminder_events" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "org_id" uuid NOT NULL,
                "location_id" uuid NOT NULL,
                "kind" text NOT NULL,
                "subject_id" uuid NOT NULL,
                "due_date" date NOT NULL,
                "lead_days" smallint NOT NULL,
                "document_id" uuid,
                "service_id" uuid,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_ce4cc7afe36b3bedc5edde4655b" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_3e91e885261e3abd0f12d3f44f" ON "reminder_events" ("service_id")
            WHERE service_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d8948451065631533040c63046" ON "reminder_events" ("document_id")
            WHERE document_id IS NOT NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_d96a79daedbd4fa1b20cf53ae3" ON "reminder_events" ("location_id")
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_331a3a1969c75732558575e657" ON "reminder_events" ("created_at")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_ff97c7143394fb03fe49db556b" ON "reminder_events" ("subject_id", "kind", "due_date", "lead_days")
        `);
    await queryRunner.query(`
            CREATE TABLE "reminders" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "event_id" uuid NOT NULL,
                "user_id" uuid NOT NULL,
                "org_id" uuid NOT NULL,
                "location_id" uuid NOT NULL,
                "created_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                "read_at" TIMESTAMP WITH TIME ZONE,
                CONSTRAINT "PK_38715fec7f634b72c6cf7ea4893" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_e9588781800e12b69faf823f0f" ON "reminders" ("user_id", "created_at")
            WHERE read_at IS NULL
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_797520ceaba359b28045f36753" ON "reminders" ("user_id", "created_at", "id")
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_cd24731eac718666c8f9c0fa52" ON "reminders" ("event_id", "user_id")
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
    await queryRunner.query(`
            CREATE INDEX "IDX_33f9addf6e998af00182fe2633" ON "task_runs" ("task_id")
        `);
    await queryRunner.query(`
            CREATE TABLE "service_visits" (
                "id" uuid NOT NULL DEFAULT gen_random_uuid(),
                "recorded_by_id" uuid NOT NULL,
                "service_id" uuid NOT NULL,
                "date" date NOT NULL,
                "vendor_name" text,
                CONSTRAINT "PK_36cf7d4e34cbf61f55dfdb1f1c0" PRIMARY KEY ("id")
            )
        `);
    await queryRunner.query(`
            CREATE UNIQUE INDEX "IDX_117e821c1f05d9c4bc86b02998" ON "service_visits" ("service_id", "date")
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
            CREATE INDEX "IDX_76b557cb4d99598b2e839624a0" ON "tasks" ("org_id", "due_date")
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
            CREATE TABLE "throttle_counters" (
                "key" text NOT NULL,
                "hit_count" integer NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_0d6e00f6811746d8c018db8d58d" PRIMARY KEY ("key")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "users"
            ADD CONSTRAINT "FK_0a13270cd3101fd16b8000e00d4" FOREIGN KEY ("org_id") REFERENCES "organizations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "password_resets"
            ADD CONSTRAINT "FK_f7a4c3bc48f24df007936d217be" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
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
            ALTER TABLE "documents"
            ADD CONSTRAINT "FK_0d0308c80089a55a360688c40e0" FOREIGN KEY ("location_id") REFERENCES "locations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "documents"
            ADD CONSTRAINT "FK_6778e73ed11de4e0fb100d57516" FOREIGN KEY ("holder_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "document_renewals"
            ADD CONSTRAINT "FK_c51a8f69c8bde7b772a60a7e84d" FOREIGN KEY ("document_id") REFERENCES "documents"("id") ON DELETE CASCADE ON UPDATE NO ACTION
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
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_b41b0d83a220ef17786967f4d61" FOREIGN KEY ("org_id") REFERENCES "organizations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "equipment"
            ADD CONSTRAINT "FK_2a4a482ff9c910f9ba15f53b547" FOREIGN KEY ("location_id") REFERENCES "locations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "outbox_messages"
            ADD CONSTRAINT "FK_47e4b09cc8f4d1c9a9d222c9748" FOREIGN KEY ("org_id") REFERENCES "organizations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "deadline_scans"
            ADD CONSTRAINT "FK_11c5f607a0ab3287d5d91639ac6" FOREIGN KEY ("location_id") REFERENCES "locations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "vendors"
            ADD CONSTRAINT "FK_13b14fbf54c81d5f0bb376eef53" FOREIGN KEY ("org_id") REFERENCES "organizations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "services"
            ADD CONSTRAINT "FK_13d2d89f5042db85e6a38544413" FOREIGN KEY ("location_id") REFERENCES "locations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "services"
            ADD CONSTRAINT "FK_96586745892ee3f0d0007750990" FOREIGN KEY ("vendor_id") REFERENCES "vendors"("id") ON DELETE
            SET NULL ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reminder_events"
            ADD CONSTRAINT "FK_d96a79daedbd4fa1b20cf53ae3a" FOREIGN KEY ("location_id") REFERENCES "locations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reminder_events"
            ADD CONSTRAINT "FK_db45ce6dfd127af7aef97c7e9f4" FOREIGN KEY ("document_id") REFERENCES "documents"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reminder_events"
            ADD CONSTRAINT "FK_2f0d67de3b186789ac7a28f4f88" FOREIGN KEY ("service_id") REFERENCES "services"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reminders"
            ADD CONSTRAINT "FK_60b4c0ece7c9236aa07bc883ea2" FOREIGN KEY ("event_id") REFERENCES "reminder_events"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "reminders"
            ADD CONSTRAINT "FK_586e0b8e419125be507701cee2a" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "task_runs"
            ADD CONSTRAINT "FK_af1d154e62dfa45128c448d0df7" FOREIGN KEY ("location_id") REFERENCES "locations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "service_visits"
            ADD CONSTRAINT "FK_bb7a4aad7718ac6e13fc555adc8" FOREIGN KEY ("service_id") REFERENCES "services"("id") ON DELETE CASCADE ON UPDATE NO ACTION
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
            ALTER TABLE "service_visits" DROP CONSTRAINT "FK_bb7a4aad7718ac6e13fc555adc8"
        `);
    await queryRunner.query(`
            ALTER TABLE "task_runs" DROP CONSTRAINT "FK_af1d154e62dfa45128c448d0df7"
        `);
    await queryRunner.query(`
            ALTER TABLE "reminders" DROP CONSTRAINT "FK_586e0b8e419125be507701cee2a"
        `);
    await queryRunner.query(`
            ALTER TABLE "reminders" DROP CONSTRAINT "FK_60b4c0ece7c9236aa07bc883ea2"
        `);
    await queryRunner.query(`
            ALTER TABLE "reminder_events" DROP CONSTRAINT "FK_2f0d67de3b186789ac7a28f4f88"
        `);
    await queryRunner.query(`
            ALTER TABLE "reminder_events" DROP CONSTRAINT "FK_db45ce6dfd127af7aef97c7e9f4"
        `);
    await queryRunner.query(`
            ALTER TABLE "reminder_events" DROP CONSTRAINT "FK_d96a79daedbd4fa1b20cf53ae3a"
        `);
    await queryRunner.query(`
            ALTER TABLE "services" DROP CONSTRAINT "FK_96586745892ee3f0d0007750990"
        `);
    await queryRunner.query(`
            ALTER TABLE "services" DROP CONSTRAINT "FK_13d2d89f5042db85e6a38544413"
        `);
    await queryRunner.query(`
            ALTER TABLE "vendors" DROP CONSTRAINT "FK_13b14fbf54c81d5f0bb376eef53"
        `);
    await queryRunner.query(`
            ALTER TABLE "deadline_scans" DROP CONSTRAINT "FK_11c5f607a0ab3287d5d91639ac6"
        `);
    await queryRunner.query(`
            ALTER TABLE "outbox_messages" DROP CONSTRAINT "FK_47e4b09cc8f4d1c9a9d222c9748"
        `);
    await queryRunner.query(`
            ALTER TABLE "equipment" DROP CONSTRAINT "FK_2a4a482ff9c910f9ba15f53b547"
        `);
    await queryRunner.query(`
            ALTER TABLE "invites" DROP CONSTRAINT "FK_b41b0d83a220ef17786967f4d61"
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
            ALTER TABLE "document_renewals" DROP CONSTRAINT "FK_c51a8f69c8bde7b772a60a7e84d"
        `);
    await queryRunner.query(`
            ALTER TABLE "documents" DROP CONSTRAINT "FK_6778e73ed11de4e0fb100d57516"
        `);
    await queryRunner.query(`
            ALTER TABLE "documents" DROP CONSTRAINT "FK_0d0308c80089a55a360688c40e0"
        `);
    await queryRunner.query(`
            ALTER TABLE "locations" DROP CONSTRAINT "FK_674420bda64055b8520843dffac"
        `);
    await queryRunner.query(`
            ALTER TABLE "sessions" DROP CONSTRAINT "FK_085d540d9f418cfbdc7bd55bb19"
        `);
    await queryRunner.query(`
            ALTER TABLE "password_resets" DROP CONSTRAINT "FK_f7a4c3bc48f24df007936d217be"
        `);
    await queryRunner.query(`
            ALTER TABLE "users" DROP CONSTRAINT "FK_0a13270cd3101fd16b8000e00d4"
        `);
    await queryRunner.query(`
            DROP TABLE "throttle_counters"
        `);
    await queryRunner.query(`
            DROP TABLE "template_versions"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_76b557cb4d99598b2e839624a0"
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
            DROP INDEX "public"."IDX_117e821c1f05d9c4bc86b02998"
        `);
    await queryRunner.query(`
            DROP TABLE "service_visits"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_33f9addf6e998af00182fe2633"
        `);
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
            DROP INDEX "public"."IDX_461f897da9bb9a3a8d8f8aeea2"
        `);
    await queryRunner.query(`
            DROP TABLE "task_runs"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_cd24731eac718666c8f9c0fa52"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_797520ceaba359b28045f36753"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_e9588781800e12b69faf823f0f"
        `);
    await queryRunner.query(`
            DROP TABLE "reminders"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_ff97c7143394fb03fe49db556b"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_331a3a1969c75732558575e657"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d96a79daedbd4fa1b20cf53ae3"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_d8948451065631533040c63046"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3e91e885261e3abd0f12d3f44f"
        `);
    await queryRunner.query(`
            DROP TABLE "reminder_events"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b114c87aa6f13056bae243dbe8"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_a559498344549f97b1cb4b514e"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_96586745892ee3f0d000775099"
        `);
    await queryRunner.query(`
            DROP TABLE "services"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6dbb5c7cdb6e9cbbb4c21552fc"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c3cc6928bce934af6c1ff713a2"
        `);
    await queryRunner.query(`
            DROP TABLE "vendors"
        `);
    await queryRunner.query(`
            DROP TABLE "deadline_scans"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f08cf5f63a764f55d1cedbc09a"
        `);
    await queryRunner.query(`
            DROP TABLE "outbox_messages"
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
            DROP INDEX "public"."IDX_12bce5464cef5fc465a6872f3f"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_b27246599b4b5d0dca1f6405d1"
        `);
    await queryRunner.query(`
            DROP TABLE "invites"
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
            DROP INDEX "public"."IDX_c51a8f69c8bde7b772a60a7e84"
        `);
    await queryRunner.query(`
            DROP TABLE "document_renewals"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_285eddd15337136d31d5a31ac7"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_3375b197c09c39d9ff50c66d29"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6778e73ed11de4e0fb100d5751"
        `);
    await queryRunner.query(`
            DROP TABLE "documents"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_6247516ca827b21f7f47b4d0f6"
        `);
    await queryRunner.query(`
            DROP TABLE "locations"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c769e269d66c78fdb94e9989af"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_085d540d9f418cfbdc7bd55bb1"
        `);
    await queryRunner.query(`
            DROP TABLE "sessions"
        `);
    await queryRunner.query(`
            DROP TABLE "password_resets"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_7736d31adfa83067726711974d"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_de32f67375342f989ffaf7d42f"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f63d20a40f9e5702b12be68aa2"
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

import { MigrationInterface, QueryRunner } from 'typeorm';

export class FacilityRecords1799439347359 implements MigrationInterface {
  name = 'FacilityRecords1799439347359';

  public async up(queryRunner: QueryRunner): Promise<void> {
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
            ALTER TABLE "service_visits"
            ADD CONSTRAINT "FK_bb7a4aad7718ac6e13fc555adc8" FOREIGN KEY ("service_id") REFERENCES "services"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "service_visits" DROP CONSTRAINT "FK_bb7a4aad7718ac6e13fc555adc8"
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
            ALTER TABLE "document_renewals" DROP CONSTRAINT "FK_c51a8f69c8bde7b772a60a7e84d"
        `);
    await queryRunner.query(`
            ALTER TABLE "documents" DROP CONSTRAINT "FK_6778e73ed11de4e0fb100d57516"
        `);
    await queryRunner.query(`
            ALTER TABLE "documents" DROP CONSTRAINT "FK_0d0308c80089a55a360688c40e0"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_117e821c1f05d9c4bc86b02998"
        `);
    await queryRunner.query(`
            DROP TABLE "service_visits"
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
  }
}

import { MigrationInterface, QueryRunner } from 'typeorm';

export class Reminders1799439506297 implements MigrationInterface {
  name = 'Reminders1799439506297';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "deadline_scans" (
                "location_id" uuid NOT NULL,
                "scanned_date" date NOT NULL,
                CONSTRAINT "PK_11c5f607a0ab3287d5d91639ac6" PRIMARY KEY ("location_id")
            )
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
            ALTER TABLE "deadline_scans"
            ADD CONSTRAINT "FK_11c5f607a0ab3287d5d91639ac6" FOREIGN KEY ("location_id") REFERENCES "locations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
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
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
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
            ALTER TABLE "deadline_scans" DROP CONSTRAINT "FK_11c5f607a0ab3287d5d91639ac6"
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
            DROP TABLE "deadline_scans"
        `);
  }
}

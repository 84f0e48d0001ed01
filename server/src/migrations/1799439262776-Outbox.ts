import { MigrationInterface, QueryRunner } from 'typeorm';

export class Outbox1799439262776 implements MigrationInterface {
  name = 'Outbox1799439262776';

  public async up(queryRunner: QueryRunner): Promise<void> {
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
            ALTER TABLE "outbox_messages"
            ADD CONSTRAINT "FK_47e4b09cc8f4d1c9a9d222c9748" FOREIGN KEY ("org_id") REFERENCES "organizations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "outbox_messages" DROP CONSTRAINT "FK_47e4b09cc8f4d1c9a9d222c9748"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f08cf5f63a764f55d1cedbc09a"
        `);
    await queryRunner.query(`
            DROP TABLE "outbox_messages"
        `);
  }
}

import { MigrationInterface, QueryRunner } from 'typeorm';

export class Team1799439787903 implements MigrationInterface {
  name = 'Team1799439787903';

  public async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            CREATE TABLE "password_resets" (
                "user_id" uuid NOT NULL,
                "code_hash" text NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_f7a4c3bc48f24df007936d217be" PRIMARY KEY ("user_id")
            )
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
            CREATE TABLE "throttle_counters" (
                "key" text NOT NULL,
                "hit_count" integer NOT NULL,
                "expires_at" TIMESTAMP WITH TIME ZONE NOT NULL,
                CONSTRAINT "PK_0d6e00f6811746d8c018db8d58d" PRIMARY KEY ("key")
            )
        `);
    await queryRunner.query(`
            ALTER TABLE "users"
            ADD "deletion_pending" boolean NOT NULL DEFAULT false
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_f63d20a40f9e5702b12be68aa2" ON "users" ("id")
            WHERE deletion_pending
        `);
    await queryRunner.query(`
            CREATE INDEX "IDX_c769e269d66c78fdb94e9989af" ON "sessions" ("push_token")
            WHERE push_token IS NOT NULL
        `);
    await queryRunner.query(`
            ALTER TABLE "password_resets"
            ADD CONSTRAINT "FK_f7a4c3bc48f24df007936d217be" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
    await queryRunner.query(`
            ALTER TABLE "invites"
            ADD CONSTRAINT "FK_b41b0d83a220ef17786967f4d61" FOREIGN KEY ("org_id") REFERENCES "organizations"("id") ON DELETE CASCADE ON UPDATE NO ACTION
        `);
  }

  public async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
            ALTER TABLE "invites" DROP CONSTRAINT "FK_b41b0d83a220ef17786967f4d61"
        `);
    await queryRunner.query(`
            ALTER TABLE "password_resets" DROP CONSTRAINT "FK_f7a4c3bc48f24df007936d217be"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_c769e269d66c78fdb94e9989af"
        `);
    await queryRunner.query(`
            DROP INDEX "public"."IDX_f63d20a40f9e5702b12be68aa2"
        `);
    await queryRunner.query(`
            ALTER TABLE "users" DROP COLUMN "deletion_pending"
        `);
    await queryRunner.query(`
            DROP TABLE "throttle_counters"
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
            DROP TABLE "password_resets"
        `);
  }
}

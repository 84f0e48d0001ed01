import type { MigrationInterface, QueryRunner } from 'typeorm';

export class OrganizationDeletionPending1799449032346 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(
      'ALTER TABLE organizations ADD deletion_pending boolean NOT NULL DEFAULT false',
    );
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('ALTER TABLE organizations DROP COLUMN deletion_pending');
  }
}

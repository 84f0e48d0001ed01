import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { DAY_MS } from '@sidetowel/shared';
import { EntityManager, IsNull, LessThan } from 'typeorm';
import { Clock } from '../common/clock';
import { AttachmentsService } from './attachments.service';
import { AttachmentEntity } from './entities/attachment.entity';
import { FileStore } from './file-store';

const PURGE_BATCH_SIZE = 500;
const UNCLAIMED_UPLOAD_TTL_MS = 7 * DAY_MS;

@Injectable()
export class AttachmentPurgeService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly attachments: AttachmentsService,
    private readonly fileStore: FileStore,
  ) {}

  /** Removes files before rows, so that an interrupted purge is completed by the next. */
  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async purgeDeletedAttachments(): Promise<void> {
    for (;;) {
      const batch = await this.database.find(AttachmentEntity, {
        where: { deleted: true },
        take: PURGE_BATCH_SIZE,
      });
      if (batch.length === 0) return;
      for (const { storageKey } of batch) {
        if (storageKey) await this.fileStore.removeFiles(storageKey);
      }
      await this.database.delete(
        AttachmentEntity,
        batch.map(attachment => attachment.id),
      );
    }
  }

  /** Covers uploads whose form was never saved, and uploads that a server crash interrupted. */
  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async expireAbandonedUploads(): Promise<void> {
    const cutoff = new Date(this.clock.now().getTime() - UNCLAIMED_UPLOAD_TTL_MS);
    await this.attachments.markDeleted(this.database, {
      ownerId: IsNull(),
      createdAt: LessThan(cutoff),
    });
    await this.fileStore.removeTemporaryFilesOlderThan(DAY_MS);
  }
}

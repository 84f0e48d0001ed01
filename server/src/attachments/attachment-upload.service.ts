import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { ConflictException, Injectable } from '@nestjs/common';
import {
  findAttachmentError,
  getDefaultAttachmentKind,
  IMAGE_MIME_TYPES,
  type Attachment,
  type UploadAttachmentInput,
} from '@sidetowel/shared';
import { fileTypeFromFile } from 'file-type';
import { EntityManager, IsNull } from 'typeorm';
import { Clock } from '../common/clock';
import { InvalidFieldsException } from '../common/exceptions';
import type { Actor } from '../scope/actor';
import { toAttachment } from './attachment-responses';
import { AttachmentsService } from './attachments.service';
import { AttachmentEntity } from './entities/attachment.entity';
import { FileStore } from './file-store';
import { processImage } from './process-image';

export type TemporaryFile = Pick<Express.Multer.File, 'path' | 'size' | 'originalname'>;

@Injectable()
export class AttachmentUploadService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly attachments: AttachmentsService,
    private readonly fileStore: FileStore,
  ) {}

  /** Idempotent on `input.id`: the first upload is kept, and later ones are acknowledged. */
  async storeUpload(
    actor: Actor,
    input: UploadAttachmentInput,
    file?: TemporaryFile,
  ): Promise<Attachment> {
    if (!file) throw new InvalidFieldsException({ file: 'Attach a file' });
    const mime = (await fileTypeFromFile(file.path))?.mime ?? '';
    const error = findAttachmentError({
      kind: input.kind ?? getDefaultAttachmentKind(mime),
      mime,
      size: file.size,
    });
    if (error) throw new InvalidFieldsException({ file: error });

    const id = input.id ?? randomUUID();
    const storageKey = await this.reserveStorageKey(actor);
    const size = await this.writeFiles(storageKey, file, mime).catch(
      async (writeError: unknown) => {
        // Partial files on a full disk must not wait for the reservation to expire.
        await this.attachments.markDeleted(this.database, { id: storageKey });
        throw writeError;
      },
    );
    await this.database.transaction(async transaction => {
      await this.attachments.insertMissingRows(transaction, actor, [id]);
      const { affected } = await transaction.update(
        AttachmentEntity,
        { id, uploaderId: actor.id, storageKey: IsNull(), deleted: false },
        { storageKey, mime, size, name: input.name || file.originalname },
      );
      if (affected === 0) await this.fileStore.removeFiles(storageKey);
      await transaction.delete(AttachmentEntity, { id: storageKey });
    });

    const attachment = await this.database.findOneBy(AttachmentEntity, {
      id,
      uploaderId: actor.id,
    });
    if (!attachment) throw new ConflictException('Another attachment already has this id');
    return toAttachment(attachment);
  }

  /**
   * Inserts an unclaimed row, whose id is the key, to own the files until the upload is recorded.
   * If the server or the database fails before that, the row expires and the files are purged.
   */
  private async reserveStorageKey(actor: Actor): Promise<string> {
    const storageKey = randomUUID();
    await this.database.insert(AttachmentEntity, {
      id: storageKey,
      storageKey,
      orgId: actor.orgId,
      uploaderId: actor.id,
      createdAt: this.clock.now(),
    });
    return storageKey;
  }

  /** Returns the stored size in bytes. */
  private async writeFiles(storageKey: string, file: TemporaryFile, mime: string): Promise<number> {
    if (!IMAGE_MIME_TYPES.includes(mime)) {
      await this.fileStore.writeFile(storageKey, 'original', createReadStream(file.path));
      return file.size;
    }
    const { original, thumbnail } = await processImage(file.path);
    await this.fileStore.writeFile(storageKey, 'original', original);
    await this.fileStore.writeFile(storageKey, 'thumbnail', thumbnail);
    return original.length;
  }
}

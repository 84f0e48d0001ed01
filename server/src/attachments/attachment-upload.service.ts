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
import { InvalidFieldsException } from '../common/exceptions';
import type { Actor } from '../scope/actor';
import { AttachmentsService, toAttachment } from './attachments.service';
import { AttachmentEntity } from './entities/attachment.entity';
import { FileStore } from './file-store';
import { processImage } from './process-image';

export type TemporaryFile = Pick<Express.Multer.File, 'path' | 'size' | 'originalname'>;

@Injectable()
export class AttachmentUploadService {
  constructor(
    private readonly database: EntityManager,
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
    const storageKey = randomUUID();
    const size = await this.writeFiles(storageKey, file, mime);
    await this.attachments.insertMissingRows(this.database, actor, [id]);
    const { affected } = await this.database.update(
      AttachmentEntity,
      { id, uploaderId: actor.id, storageKey: IsNull(), deleted: false },
      { storageKey, mime, size, name: input.name || file.originalname },
    );
    if (affected === 0) await this.fileStore.removeFiles(storageKey);

    const attachment = await this.database.findOneBy(AttachmentEntity, {
      id,
      uploaderId: actor.id,
    });
    if (!attachment) throw new ConflictException('Another attachment already has this id');
    return toAttachment(attachment);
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

import {
  Body,
  Controller,
  Get,
  Post,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes } from '@nestjs/swagger';
import {
  IMAGE_MIME_TYPES,
  uploadAttachmentSchema,
  type Attachment,
  type UploadAttachmentInput,
} from '@sidetowel/shared';
import { z } from 'zod';
import { CurrentActor } from '../auth/decorators';
import { RecordNotFoundException } from '../common/exceptions';
import { IdParam } from '../common/id-param.decorator';
import type { Actor } from '../scope/actor';
import { AttachmentUploadService, type TemporaryFile } from './attachment-upload.service';
import { AttachmentsService } from './attachments.service';
import { FileStore } from './file-store';
import { THUMBNAIL_MIME_TYPE } from './process-image';
import { UploadInterceptor } from './upload.interceptor';

// Multer removes `file` from the body before validation, so only OpenAPI lists it as required.
const uploadBodySchema = uploadAttachmentSchema
  .extend({ file: z.file('Attach a file').optional() })
  .meta({ required: ['file'] })
  .default({});

@Controller('attachments')
export class AttachmentsController {
  constructor(
    private readonly attachments: AttachmentsService,
    private readonly uploads: AttachmentUploadService,
    private readonly fileStore: FileStore,
  ) {}

  @Post()
  @ApiConsumes('multipart/form-data')
  @UseInterceptors(UploadInterceptor, FileInterceptor('file'))
  uploadAttachment(
    @CurrentActor() actor: Actor,
    @Body({ schema: uploadBodySchema }) input: UploadAttachmentInput,
    @UploadedFile() file?: TemporaryFile,
  ): Promise<Attachment> {
    return this.uploads.storeUpload(actor, input, file);
  }

  @Get(':id')
  async downloadAttachment(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    const { storageKey, mime, size } = await this.attachments.getReadableAttachment(actor, id);
    if (!storageKey) throw new RecordNotFoundException();
    const stream = await this.fileStore.openFile(storageKey, 'original');
    return new StreamableFile(stream, { type: mime, length: size, disposition: 'attachment' });
  }

  @Get(':id/thumbnail')
  async downloadThumbnail(
    @CurrentActor() actor: Actor,
    @IdParam() id: string,
  ): Promise<StreamableFile> {
    const { storageKey, mime } = await this.attachments.getReadableAttachment(actor, id);
    if (!storageKey || !IMAGE_MIME_TYPES.includes(mime)) throw new RecordNotFoundException();
    return new StreamableFile(await this.fileStore.openFile(storageKey, 'thumbnail'), {
      type: THUMBNAIL_MIME_TYPE,
    });
  }
}

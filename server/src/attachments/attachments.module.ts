import { Module } from '@nestjs/common';
import { MulterModule } from '@nestjs/platform-express';
import { Settings } from '../config/settings';
import { AttachmentPurgeService } from './attachment-purge.service';
import { AttachmentUploadService } from './attachment-upload.service';
import { AttachmentsController } from './attachments.controller';
import { AttachmentsService } from './attachments.service';
import { FileStore } from './file-store';
import { createUploadOptions } from './upload-options';

@Module({
  imports: [MulterModule.registerAsync({ inject: [Settings], useFactory: createUploadOptions })],
  controllers: [AttachmentsController],
  providers: [AttachmentsService, AttachmentUploadService, AttachmentPurgeService, FileStore],
  exports: [AttachmentsService],
})
export class AttachmentsModule {}

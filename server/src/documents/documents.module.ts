import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module';
import { DocumentAccessService } from './document-access.service';
import { DocumentErasureService } from './document-erasure.service';
import { DocumentsController } from './documents.controller';
import { DocumentsService } from './documents.service';

@Module({
  imports: [AttachmentsModule],
  controllers: [DocumentsController],
  providers: [DocumentsService, DocumentAccessService, DocumentErasureService],
  exports: [DocumentErasureService],
})
export class DocumentsModule {}

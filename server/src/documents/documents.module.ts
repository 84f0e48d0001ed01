import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module';
import { DocumentErasureService } from './document-erasure.service';

@Module({
  imports: [AttachmentsModule],
  providers: [DocumentErasureService],
  exports: [DocumentErasureService],
})
export class DocumentsModule {}

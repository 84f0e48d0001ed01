import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module';
import { DocumentsModule } from '../documents/documents.module';
import { MessagingModule } from '../messaging/messaging.module';
import { ThrottlingModule } from '../throttling/throttling.module';
import { DataDeletionService } from './data-deletion.service';
import { MembersController } from './members.controller';
import { MembersService } from './members.service';
import { ProfileController } from './profile.controller';
import { ProfileService } from './profile.service';

@Module({
  imports: [AttachmentsModule, DocumentsModule, MessagingModule, ThrottlingModule],
  controllers: [ProfileController, MembersController],
  providers: [ProfileService, MembersService, DataDeletionService],
  exports: [ProfileService, MembersService],
})
export class UsersModule {}

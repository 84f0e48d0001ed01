import { Module } from '@nestjs/common';
import { MessagingModule } from '../messaging/messaging.module';
import { InboxService } from './inbox.service';
import { PushTokenController } from './push-token.controller';
import { PushTokenService } from './push-token.service';
import { ReminderDispatchService } from './reminder-dispatch.service';
import { ReminderJobsService } from './reminder-jobs.service';
import { RemindersController } from './reminders.controller';

@Module({
  imports: [MessagingModule],
  controllers: [RemindersController, PushTokenController],
  providers: [InboxService, PushTokenService, ReminderDispatchService, ReminderJobsService],
})
export class RemindersModule {}

import { Module } from '@nestjs/common';
import { OutboxDeliveryService } from './outbox-delivery.service';
import { OutboxService } from './outbox.service';

@Module({ providers: [OutboxService, OutboxDeliveryService], exports: [OutboxService] })
export class MessagingModule {}

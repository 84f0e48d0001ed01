import { Inject, Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { MINUTE_MS } from '@sidetowel/shared';
import { EntityManager, LessThanOrEqual } from 'typeorm';
import { SessionEntity } from '../auth/entities/session.entity';
import { Clock } from '../common/clock';
import { OutboxMessageEntity, type Channel } from './entities/outbox-message.entity';
import { claimMessages, type ClaimedMessage } from './outbox.sql';
import { renderMail } from './render-mail';
import { Mailer, PushSender, RecipientRejectedError, SmsSender } from './senders';

/** The number of messages that one server sends concurrently on each channel. */
const BATCH_SIZES: Record<Channel, number> = { mail: 5, sms: 5, push: 50 };
const LEASE_DURATION_MS = 5 * MINUTE_MS;
const FIRST_RETRY_DELAY_MS = 15_000;
export const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

type SendMessage<MessageChannel extends Channel> = (
  message: ClaimedMessage<MessageChannel>,
) => Promise<void>;

/** Delivers at least once. Each channel has its own job, so an outage of one delays no other. */
@Injectable()
export class OutboxDeliveryService implements OnModuleDestroy {
  private readonly logger = new Logger(OutboxDeliveryService.name);
  private isShuttingDown = false;

  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    @Inject(SmsSender) private readonly smsSender: SmsSender | null,
    @Inject(PushSender) private readonly pushSender: PushSender | null,
  ) {}

  /** Shutdown waits for running jobs, which must therefore stop after their current batch. */
  onModuleDestroy(): void {
    this.isShuttingDown = true;
  }

  @Cron(CronExpression.EVERY_5_SECONDS, { waitForCompletion: true })
  async deliverMail(): Promise<void> {
    await this.drainChannel('mail', ({ recipient, content }) =>
      this.mailer.sendMail({ to: recipient, ...renderMail(content) }),
    );
  }

  @Cron(CronExpression.EVERY_5_SECONDS, { waitForCompletion: true })
  async deliverSms(): Promise<void> {
    const { smsSender } = this;
    if (!smsSender) return;
    await this.drainChannel('sms', ({ recipient, content }) =>
      smsSender.sendSms({ to: recipient, ...content }),
    );
  }

  @Cron(CronExpression.EVERY_5_SECONDS, { waitForCompletion: true })
  async deliverPush(): Promise<void> {
    const { pushSender } = this;
    if (!pushSender) return;
    await this.drainChannel('push', async ({ recipient, content }) => {
      // The token is read at delivery, so a session that has ended or lost it receives nothing.
      const session = await this.database.findOneBy(SessionEntity, { id: recipient });
      if (session?.pushToken) await pushSender.sendPush({ token: session.pushToken, ...content });
    });
  }

  @Cron(CronExpression.EVERY_MINUTE, { waitForCompletion: true })
  async deleteExpiredMessages(): Promise<void> {
    const { affected } = await this.database.delete(OutboxMessageEntity, {
      expiresAt: LessThanOrEqual(this.clock.now()),
    });
    if (affected) this.logger.warn(`Deleted ${affected} outbox messages that expired undelivered`);
  }

  private async drainChannel<MessageChannel extends Channel>(
    channel: MessageChannel,
    sendMessage: SendMessage<MessageChannel>,
  ): Promise<void> {
    while (!this.isShuttingDown) {
      const now = this.clock.now();
      const batch = await claimMessages(this.database, channel, {
        now,
        leaseEndsAt: new Date(now.getTime() + LEASE_DURATION_MS),
        limit: BATCH_SIZES[channel],
      });
      if (batch.length === 0) return;
      await Promise.all(batch.map(message => this.attemptDelivery(channel, message, sendMessage)));
    }
  }

  private async attemptDelivery<MessageChannel extends Channel>(
    channel: MessageChannel,
    message: ClaimedMessage<MessageChannel>,
    sendMessage: SendMessage<MessageChannel>,
  ): Promise<void> {
    const { id, recipient, attemptCount } = message;
    try {
      await sendMessage(message);
    } catch (error) {
      const reason = String(error).replaceAll(recipient, '[recipient]');
      this.logger.warn(`Attempt ${attemptCount} to send ${channel} ${id} failed: ${reason}`);
      if (!(error instanceof RecipientRejectedError)) return this.scheduleRetry(id, attemptCount);
    }
    await this.database.delete(OutboxMessageEntity, id);
  }

  private async scheduleRetry(id: string, attemptCount: number): Promise<void> {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
    await this.database.update(OutboxMessageEntity, id, {
      nextAttemptAt: new Date(this.clock.now().getTime() + delayMs),
    });
  }
}

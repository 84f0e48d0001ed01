import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { hash } from '@node-rs/argon2';
import {
  MINUTE_MS,
  RESET_CODE_LENGTH,
  RESET_CODE_TTL_MINUTES,
  type AuthResponse,
  type ChangePasswordInput,
  type ResetPasswordInput,
} from '@sidetowel/shared';
import { EntityManager, LessThanOrEqual, MoreThan, Not } from 'typeorm';
import { Clock } from '../common/clock';
import { InvalidFieldsException } from '../common/exceptions';
import { OutboxService } from '../messaging/outbox.service';
import type { MailContent } from '../messaging/render-mail';
import type { Actor } from '../scope/actor';
import { ThrottleCountersService } from '../throttling/throttle-counters.service';
import { UserEntity } from '../users/entities/user.entity';
import { findMemberByEmail } from '../users/find-member';
import { AuthService } from './auth.service';
import { PasswordResetEntity } from './entities/password-reset.entity';
import { SessionEntity } from './entities/session.entity';
import { requirePassword } from './require-password';
import { createCode, verifySecret } from './secrets';

const INVALID_CODE_ERRORS = { code: 'This code is wrong or has expired' };

function buildResetMail(code: string): MailContent {
  return {
    subject: 'Your Sidetowel password reset code',
    heading: 'Reset your password',
    paragraphs: ['Enter this code in the Sidetowel app to choose a new password.'],
    code: { label: `Works once, for ${RESET_CODE_TTL_MINUTES} minutes`, value: code },
    footer: 'If you did not ask for this, ignore this email. Your password has not changed.',
  };
}

@Injectable()
export class PasswordsService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly auth: AuthService,
    private readonly outbox: OutboxService,
    private readonly throttleCounters: ThrottleCountersService,
  ) {}

  /** Resolves for an unknown `email` too, so that the response does not reveal which exist. */
  async sendResetCode(email: string): Promise<void> {
    const code = createCode('0123456789', RESET_CODE_LENGTH);
    // Hashing dominates the response time, so it also runs for an unknown email.
    const codeHash = await hash(code);
    const user = await findMemberByEmail(this.database, email);
    if (!user) return;

    const expiresAt = new Date(this.clock.now().getTime() + RESET_CODE_TTL_MINUTES * MINUTE_MS);
    await this.database.transaction(async transaction => {
      await transaction.upsert(PasswordResetEntity, { userId: user.id, codeHash, expiresAt }, [
        'userId',
      ]);
      await this.outbox.enqueueMessages(transaction, 'mail', [
        { orgId: user.orgId, recipient: email, content: buildResetMail(code), expiresAt },
      ]);
    });
  }

  /** Ends every session of the user, and starts a new one. */
  async resetPassword({ email, code, password }: ResetPasswordInput): Promise<AuthResponse> {
    const reset = await this.findUnexpiredReset(email);
    const isCodeValid = await verifySecret(reset?.codeHash, code);
    if (!reset || !isCodeValid) throw new InvalidFieldsException(INVALID_CODE_ERRORS);

    const { userId, codeHash } = reset;
    const passwordHash = await hash(password);
    await this.database.transaction(async transaction => {
      await transaction.update(UserEntity, userId, { passwordHash });
      // Of concurrent requests with one code, only the first deletes the row.
      const { affected } = await transaction.delete(PasswordResetEntity, { userId, codeHash });
      if (!affected) throw new InvalidFieldsException(INVALID_CODE_ERRORS);
      await transaction.delete(SessionEntity, { userId });
    });
    await this.throttleCounters.resetCounters(email);
    return this.auth.startSession(userId);
  }

  /** Ends every session of the user except the current one. */
  async changePassword(
    actor: Actor,
    { password, newPassword }: ChangePasswordInput,
  ): Promise<void> {
    await requirePassword(this.database, actor.id, password);
    const passwordHash = await hash(newPassword);
    await this.database.transaction(async transaction => {
      await transaction.update(UserEntity, actor.id, { passwordHash });
      await transaction.delete(PasswordResetEntity, { userId: actor.id });
      await transaction.delete(SessionEntity, { userId: actor.id, id: Not(actor.sessionId) });
    });
  }

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async deleteExpiredResetCodes(): Promise<void> {
    await this.database.delete(PasswordResetEntity, {
      expiresAt: LessThanOrEqual(this.clock.now()),
    });
  }

  private async findUnexpiredReset(email: string): Promise<PasswordResetEntity | null> {
    const user = await findMemberByEmail(this.database, email);
    if (!user) return null;
    return this.database.findOneBy(PasswordResetEntity, {
      userId: user.id,
      expiresAt: MoreThan(this.clock.now()),
    });
  }
}

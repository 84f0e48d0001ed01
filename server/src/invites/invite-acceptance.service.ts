import { Injectable } from '@nestjs/common';
import { hash } from '@node-rs/argon2';
import {
  getInviteStatus,
  INVITE_PROBLEM_TEXTS,
  isEmailContact,
  isOpenInviteStatus,
  type AcceptInviteInput,
  type AuthResponse,
  type InvitePreview,
  type InviteProblem,
} from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { AuthService } from '../auth/auth.service';
import { hashToken } from '../auth/secrets';
import { Clock } from '../common/clock';
import { InvalidFieldsException } from '../common/exceptions';
import { isUniqueViolation } from '../database/query-errors';
import { lockOrganization } from '../organizations/organization-lock';
import { UserEntity } from '../users/entities/user.entity';
import { InviteEntity } from './entities/invite.entity';
import { loadInvitePreview } from './invite-preview';

export class UnusableInviteException extends InvalidFieldsException {
  constructor(problem: InviteProblem) {
    const { title, message } = INVITE_PROBLEM_TEXTS[problem];
    super({ token: `${title}. ${message}` });
  }
}

function getUserContact({ contact }: InviteEntity, enteredEmail: string | undefined) {
  if (isEmailContact(contact)) return { email: contact, phone: null };
  if (!enteredEmail) throw new InvalidFieldsException({ email: 'Enter an email address' });
  return { email: enteredEmail, phone: contact };
}

/** The operations open to anyone who holds an invite's code. */
@Injectable()
export class InviteAcceptanceService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly auth: AuthService,
  ) {}

  /** Null when no invite has `code`. */
  async findPreview(code: string): Promise<InvitePreview | null> {
    const invite = await this.database.findOneBy(InviteEntity, { codeHash: hashToken(code) });
    if (!invite) return null;
    const status = getInviteStatus(invite, this.clock.now());
    return isOpenInviteStatus(status) ? loadInvitePreview(this.database, invite) : { status };
  }

  async acceptInvite({ token, name, email, password }: AcceptInviteInput): Promise<AuthResponse> {
    const passwordHash = await hash(password);
    try {
      const userId = await this.database.transaction(async transaction => {
        const invite = await this.lockOpenInvite(transaction, token);
        const { id } = await transaction.save(UserEntity, {
          ...getUserContact(invite, email),
          orgId: invite.orgId,
          name,
          passwordHash,
          role: invite.role,
          locationIds: invite.locationIds,
        });
        await transaction.update(InviteEntity, invite.id, {
          status: 'accepted',
          acceptedUserId: id,
        });
        return id;
      });
      return await this.auth.startSession(userId);
    } catch (error) {
      if (!isUniqueViolation(error)) throw error;
      throw new InvalidFieldsException({
        email:
          'This email already has an account. Join with another email, or leave that team first',
      });
    }
  }

  private async lockOpenInvite(transaction: EntityManager, code: string): Promise<InviteEntity> {
    const findInvite = () => transaction.findOneBy(InviteEntity, { codeHash: hashToken(code) });
    const orgId = (await findInvite())?.orgId;
    if (orgId) await lockOrganization(transaction, orgId);

    // The invite can have been accepted, revoked or resent during the wait for the lock.
    const invite = await findInvite();
    if (!invite) throw new UnusableInviteException('unknown');
    const status = getInviteStatus(invite, this.clock.now());
    if (!isOpenInviteStatus(status)) throw new UnusableInviteException(status);
    return invite;
  }
}

import { ConflictException, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import {
  canManageAccess,
  DAY_MS,
  getInviteStatus,
  INVITE_PROBLEM_TEXTS,
  isEmailContact,
  OPEN_INVITE_STATUSES,
  type CreateInviteInput,
  type Invite,
  type InviteStatus,
  type IssuedInvite,
  type LocationPageQuery,
  type Page,
} from '@sidetowel/shared';
import { EntityManager, In, IsNull, LessThanOrEqual } from 'typeorm';
import { Clock } from '../common/clock';
import { InvalidFieldsException, NotAllowedException } from '../common/exceptions';
import { fetchPage, mapPage } from '../common/pagination';
import { OutboxService } from '../messaging/outbox.service';
import { lockOrganizationAs } from '../organizations/organization-lock';
import type { Actor } from '../scope/actor';
import { ScopeService } from '../scope/scope.service';
import { UserEntity } from '../users/entities/user.entity';
import { MembersService } from '../users/members.service';
import { InviteEntity } from './entities/invite.entity';
import { InviteIssuerService, type InviteDraft } from './invite-issuer.service';

/** An invite with one of these statuses is listed, and can be resent or revoked. */
const UNRESOLVED_STATUSES: InviteStatus[] = [...OPEN_INVITE_STATUSES, 'expired'];

/** How long after its expiry an invite is kept, so that its link can say what happened to it. */
const INVITE_RETENTION_MS = 90 * DAY_MS;

function toInvite(invite: InviteEntity, now: Date): Invite {
  const { id, orgId, contact, role, locationIds, expiresAt } = invite;
  const status = getInviteStatus(invite, now);
  return { id, orgId, contact, role, locationIds, status, expiresAt: expiresAt.toISOString() };
}

@Injectable()
export class InvitesService {
  constructor(
    private readonly database: EntityManager,
    private readonly clock: Clock,
    private readonly scope: ScopeService,
    private readonly members: MembersService,
    private readonly issuer: InviteIssuerService,
    private readonly outbox: OutboxService,
  ) {}

  async listInvites(actor: Actor, filters: LocationPageQuery): Promise<Page<Invite>> {
    const query = await this.scope.createQuery(actor, InviteEntity, 'invite', filters.locationId);
    query.andWhere('invite.status = ANY(:statuses)', { statuses: UNRESOLVED_STATUSES });
    const page = await fetchPage(query, filters, { by: ['contact'] });
    return mapPage(page, invite => toInvite(invite, this.clock.now()));
  }

  createInvite(actor: Actor, input: CreateInviteInput): Promise<IssuedInvite> {
    const { contact } = input;
    return this.database.transaction(async transaction => {
      await lockOrganizationAs(transaction, actor);
      const access = await this.members.validateGrant(transaction, actor, input);

      const sameContact = { orgId: actor.orgId, contact, status: In(UNRESOLVED_STATUSES) };
      await transaction.delete(InviteEntity, {
        ...sameContact,
        expiresAt: LessThanOrEqual(this.clock.now()),
      });
      if (await transaction.existsBy(InviteEntity, sameContact))
        throw new InvalidFieldsException({ contact: 'This person already has an open invite' });

      return this.issueToNonMember(transaction, actor, { contact, ...access });
    });
  }

  resendInvite(actor: Actor, id: string): Promise<IssuedInvite> {
    return this.database.transaction(async transaction => {
      const invite = await this.lockManagedInvite(transaction, actor, id);
      return this.issueToNonMember(transaction, actor, invite);
    });
  }

  revokeInvite(actor: Actor, id: string): Promise<void> {
    return this.database.transaction(async transaction => {
      const { orgId, contact } = await this.lockManagedInvite(transaction, actor, id);
      await transaction.update(InviteEntity, id, { status: 'revoked' });
      await this.outbox.cancelMessagesTo(transaction, orgId, [contact]);
    });
  }

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async expireInvites(): Promise<void> {
    const now = this.clock.now();
    await this.database.update(
      InviteEntity,
      { status: In(OPEN_INVITE_STATUSES), expiresAt: LessThanOrEqual(now) },
      { status: 'expired' },
    );
    const retentionCutoff = new Date(now.getTime() - INVITE_RETENTION_MS);
    await this.database.delete(InviteEntity, { expiresAt: LessThanOrEqual(retentionCutoff) });
  }

  private async issueToNonMember(
    transaction: EntityManager,
    actor: Actor,
    draft: InviteDraft,
  ): Promise<IssuedInvite> {
    const { contact } = draft;
    const isMember = await transaction.existsBy(UserEntity, {
      ...(isEmailContact(contact) ? { email: contact } : { phone: contact }),
      orgId: actor.orgId,
      removedAt: IsNull(),
    });
    if (isMember)
      throw new InvalidFieldsException({ contact: 'This person is already on your team' });

    const { invite, smsText } = await this.issuer.issueInvite(transaction, actor, draft);
    return { ...toInvite(invite, this.clock.now()), smsText };
  }

  private async lockManagedInvite(
    transaction: EntityManager,
    actor: Actor,
    id: string,
  ): Promise<InviteEntity> {
    await lockOrganizationAs(transaction, actor);
    const invite = await this.scope.getRecord(actor, InviteEntity, id, transaction);
    if (!canManageAccess(actor, invite)) throw new NotAllowedException();
    if (invite.status === 'accepted' || invite.status === 'revoked')
      throw new ConflictException(INVITE_PROBLEM_TEXTS[invite.status].title);
    return invite;
  }
}

import { Injectable } from '@nestjs/common';
import {
  getInvitePath,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_TTL_MS,
  isEmailContact,
  type Access,
} from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';
import { createCode, hashToken } from '../auth/secrets';
import { Clock } from '../common/clock';
import { Settings } from '../config/settings';
import { OutboxService } from '../messaging/outbox.service';
import type { Actor } from '../scope/actor';
import { InviteEntity } from './entities/invite.entity';
import { buildInviteMail, buildInviteSmsText } from './invite-messages';
import { loadInvitePreview } from './invite-preview';

export interface InviteDraft extends Access {
  /** The invite whose code is replaced. Undefined for a new invite. */
  id?: string;
  contact: string;
}

/** Gives an invite a new code and expiry, and queues its message. */
@Injectable()
export class InviteIssuerService {
  constructor(
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly outbox: OutboxService,
  ) {}

  /** `smsText` is the message when the server has no sender for it, and null otherwise. */
  async issueInvite(
    transaction: EntityManager,
    actor: Actor,
    draft: InviteDraft,
  ): Promise<{ invite: InviteEntity; smsText: string | null }> {
    const channel = isEmailContact(draft.contact) ? 'mail' : 'sms';
    const hasSender = this.outbox.hasSender(channel);
    const code = createCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
    const invite = await transaction.save(InviteEntity, {
      ...draft,
      orgId: actor.orgId,
      inviterId: actor.id,
      status: hasSender ? 'sent' : 'created',
      codeHash: hashToken(code),
      expiresAt: new Date(this.clock.now().getTime() + INVITE_TTL_MS),
    });

    const messageInput = {
      preview: await loadInvitePreview(transaction, invite),
      code,
      pageUrl: `${this.settings.publicUrl}/${getInvitePath(code)}`,
    };
    if (!hasSender) return { invite, smsText: buildInviteSmsText(messageInput) };

    const { orgId, contact, expiresAt } = invite;
    const content =
      channel === 'mail'
        ? buildInviteMail(messageInput)
        : { text: buildInviteSmsText(messageInput) };
    // An undelivered message holds the previous code, which no longer works.
    await this.outbox.cancelMessagesTo(transaction, orgId, [contact]);
    await this.outbox.enqueueMessages(transaction, channel, [
      { orgId, recipient: contact, content, expiresAt, namedUserIds: [actor.id] },
    ]);
    return { invite, smsText: null };
  }
}

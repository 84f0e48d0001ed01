import { z } from 'zod';
import { idListSchema } from '../common';
import { DAY_MS, toEpochMs, type Instant } from '../time';
import { phoneSchema } from '../vendors/phone';
import { emailSchema, newPasswordSchema, personNameSchema } from './auth-schemas';
import { inviteCodeSchema } from './invite-code';
import { roleSchema, type Access, type Role } from './roles';

export const INVITE_TTL_DAYS = 7;
export const INVITE_TTL_MS = INVITE_TTL_DAYS * DAY_MS;

/** `created` is an SMS invite that the server has no sender for, and that a phone must send. */
export const OPEN_INVITE_STATUSES = ['created', 'sent'] as const;
type OpenInviteStatus = (typeof OPEN_INVITE_STATUSES)[number];
type ClosedInviteStatus = 'accepted' | 'expired' | 'revoked';
export type InviteStatus = OpenInviteStatus | ClosedInviteStatus;

export interface Invite extends Access {
  id: string;
  orgId: string;
  /** An email address or an E.164 number. */
  contact: string;
  status: InviteStatus;
  expiresAt: string;
}

/** The response to creating or resending an invite. */
export interface IssuedInvite extends Invite {
  /** The text for the phone's message composer. Null when the server delivers the invite. */
  smsText: string | null;
}

export interface OpenInvitePreview {
  status: 'open';
  organizationName: string;
  inviterName: string;
  role: Role;
  locationNames: string[];
  /** Null for an SMS invite, whose recipient enters an email. */
  email: string | null;
}

/** What the holder of a code may know about its invite. */
export type InvitePreview = OpenInvitePreview | { status: ClosedInviteStatus };

export type InviteProblem = ClosedInviteStatus | 'unknown';

/** Shown by both the server's invite page and the app. */
export const INVITE_PROBLEM_TEXTS: Record<InviteProblem, { title: string; message: string }> = {
  accepted: {
    title: 'This invite was already used',
    message: 'If that was you, sign in with the email and password you chose.',
  },
  expired: {
    title: 'This invite has expired',
    message: `Invites last ${INVITE_TTL_DAYS} days. Ask your manager to send it again.`,
  },
  revoked: {
    title: 'This invite was revoked',
    message: 'Ask your manager for a new one.',
  },
  unknown: {
    title: 'This invite was not found',
    message: 'Check the code. If you got more than one invite, use the newest.',
  },
};

export function isEmailContact(contact: string): boolean {
  return contact.includes('@');
}

export function isOpenInviteStatus(status: InviteStatus): status is OpenInviteStatus {
  return OPEN_INVITE_STATUSES.some(openStatus => openStatus === status);
}

/** Follows the clock, so that it is right before the expiry job has run. */
export function getInviteStatus(
  { status, expiresAt }: { status: InviteStatus; expiresAt: Instant },
  now: Instant,
): InviteStatus {
  return isOpenInviteStatus(status) && toEpochMs(expiresAt) <= toEpochMs(now) ? 'expired' : status;
}

const CONTACT_MESSAGE = 'Enter an email address or a mobile number';

// Not a union, which would report a mistyped phone number as an invalid email.
const contactSchema = z
  .string(CONTACT_MESSAGE)
  .overwrite(text => (isEmailContact(text) ? emailSchema : phoneSchema).safeParse(text).data ?? '')
  .min(1, CONTACT_MESSAGE);

export const createInviteSchema = z.object({
  contact: contactSchema,
  role: roleSchema,
  locationIds: idListSchema.default([]),
});
export type CreateInviteInput = z.output<typeof createInviteSchema>;

export const previewInviteSchema = z.object({ token: inviteCodeSchema });
export type PreviewInviteInput = z.output<typeof previewInviteSchema>;

export const acceptInviteSchema = previewInviteSchema.extend({
  name: personNameSchema,
  /** Required for an SMS invite, and ignored for an email invite. */
  email: emailSchema.optional(),
  password: newPasswordSchema,
});
export type AcceptInviteInput = z.output<typeof acceptInviteSchema>;

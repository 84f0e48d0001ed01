import {
  describeLocationAccess,
  formatInviteCode,
  INVITE_TTL_DAYS,
  type OpenInvitePreview,
  type Role,
} from '@sidetowel/shared';
import type { MailContent } from '../messaging/render-mail';

interface InviteMessageInput {
  preview: OpenInvitePreview;
  code: string;
  pageUrl: string;
}

const ROLE_PHRASES: Record<Role, string> = {
  owner: 'an owner',
  manager: 'a manager',
  staff: 'staff',
};

export function describeInvite({ inviterName, role, locationNames }: OpenInvitePreview): string {
  const locationsPhrase =
    locationNames.length > 0 ? ` at ${describeLocationAccess(role, locationNames)}` : '';
  return `${inviterName} invited you to join as ${ROLE_PHRASES[role]}${locationsPhrase}.`;
}

export function buildInviteMail({ preview, code, pageUrl }: InviteMessageInput): MailContent {
  return {
    subject: `Join ${preview.organizationName} on Sidetowel`,
    heading: `Join ${preview.organizationName}`,
    paragraphs: [
      describeInvite(preview),
      'Your team uses Sidetowel for checklists and temperature logs. Open this email on your phone to set up your account.',
    ],
    button: { label: 'Accept invite', url: pageUrl },
    code: {
      label: 'Or tap “I have an invite” in the app and enter',
      value: formatInviteCode(code),
    },
    footer: `This invite works once and expires in ${INVITE_TTL_DAYS} days. If you were not expecting it, ignore this email.`,
  };
}

export function buildInviteSmsText({ preview, pageUrl }: InviteMessageInput): string {
  return `${preview.inviterName} invited you to join ${preview.organizationName} on Sidetowel. Accept within ${INVITE_TTL_DAYS} days: ${pageUrl}`;
}

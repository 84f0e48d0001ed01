import { createRequiredTextSchema, MAX_NOTE_LENGTH } from '../common';

/** Crockford's base 32, which omits the letters that look like digits. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 60 random bits. */
export const INVITE_CODE_LENGTH = 12;

const INVITE_PATH_PATTERN = /\binvite\/([\w-]+)/i;

/** The path of both the server's invite page and the link that opens the app. */
export function getInvitePath(code: string): string {
  return `invite/${code}`;
}

/** Returns the code of the first invite link in `text`. */
export function findLinkedInviteCode(text: string): string | undefined {
  return INVITE_PATH_PATTERN.exec(text)?.[1];
}

/** "7K2M9QX4B0ZT" becomes "7K2M-9QX4-B0ZT". */
export function formatInviteCode(code: string): string {
  return code.replace(/.{4}(?=.)/g, '$&-');
}

function normalizeInviteCode(text: string): string {
  return (findLinkedInviteCode(text) ?? text)
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Reads a typed code, a pasted link, or a pasted message that holds the link. */
export const inviteCodeSchema = createRequiredTextSchema(MAX_NOTE_LENGTH, 'Enter your invite code')
  .overwrite(normalizeInviteCode)
  .length(INVITE_CODE_LENGTH, `An invite code has ${INVITE_CODE_LENGTH} letters and numbers`);

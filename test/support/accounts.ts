import { findLinkedInviteCode } from '@sidetowel/shared';
import { requireBody } from './api-client';
import { createEmail, PASSWORD } from './factories';
import { deliverMessages, listMessagesTo } from './messaging';

export function signIn(server, email, password = PASSWORD) {
  return server.createClient().post('/auth/signin', { email, password });
}

/** Delivers the outbox, and returns the newest mail that reached `email` over SMTP. */
export async function receiveMail(server, email) {
  await deliverMessages(server);
  return listMessagesTo(server, email).at(-1);
}

export async function receiveResetCode(server, email) {
  return (await receiveMail(server, email)).text.match(/\d{8}/)[0];
}

/** Reads the code from the invite's mail, or from the text that it returned for the composer. */
export async function receiveInviteCode(server, { contact, smsText }) {
  return findLinkedInviteCode(smsText ?? (await receiveMail(server, contact)).text);
}

/** Invites a new email address as staff. Returns the invite with its `code`. */
export async function createInvite(account, locationIds, overrides = {}) {
  const input = { contact: createEmail(), role: 'staff', locationIds, ...overrides };
  const invite = await requireBody(account.post('/invites', input));
  return { ...invite, code: await receiveInviteCode(account.server, invite) };
}

export function acceptInvite(server, token, overrides = {}) {
  const input = { token, name: 'Nina New', password: PASSWORD, ...overrides };
  return server.createClient().post('/auth/invite/accept', input);
}

/** The names of the tables in which any column of any row contains `text`. */
export async function listTablesContaining({ database }, text) {
  const tables = await database.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename",
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const rows = await database.query(
      `SELECT 1 FROM "${tablename}" AS record WHERE strpos(record::text, $1) > 0 LIMIT 1`,
      [text],
    );
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

import { Client, escapeIdentifier } from 'pg';

const SQLSTATE_UNKNOWN_DATABASE = '3D000';
const SQLSTATE_INSUFFICIENT_PRIVILEGE = '42501';
const SQLSTATE_AUTHORIZATION_CLASS = '28';

/** The URL of another database on the same server. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function getErrorCode(error: unknown): string {
  return String((error as { code?: unknown }).code);
}

function toSetupError(error: unknown, databaseUrl: string): Error {
  const { host, username } = new URL(databaseUrl);
  const code = getErrorCode(error);
  if (code === SQLSTATE_INSUFFICIENT_PRIVILEGE) {
    return new Error(
      `The role "${username}" cannot create databases. Run: ALTER ROLE ${username} CREATEDB`,
    );
  }
  if (code.startsWith(SQLSTATE_AUTHORIZATION_CLASS)) {
    return new Error(
      `PostgreSQL at ${host} refused the login "${username}". Create the role as the README shows, or set DATABASE_URL.`,
    );
  }
  return new Error(
    `PostgreSQL cannot be reached at ${host} (${code}). Start it, or set DATABASE_URL.`,
    { cause: error },
  );
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

async function runMaintenanceStatement(databaseUrl: string, sql: string): Promise<void> {
  await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), sql).catch((error: unknown) => {
    throw toSetupError(error, databaseUrl);
  });
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (getErrorCode(error) !== SQLSTATE_UNKNOWN_DATABASE) throw toSetupError(error, databaseUrl);
    await runMaintenanceStatement(
      databaseUrl,
      `CREATE DATABASE ${getQuotedDatabaseName(databaseUrl)}`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${getQuotedDatabaseName(databaseUrl)}`,
  );
}

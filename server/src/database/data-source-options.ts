import path from 'node:path';
import { TypeOverrides, types } from 'pg';
import { DefaultNamingStrategy, type DataSourceOptions } from 'typeorm';

/** Also bounds the wait for a pooled connection, so it matches the app's request timeout. */
const CONNECT_TIMEOUT_MS = 15_000;

const KEEP_ALIVE_DELAY_MS = 10_000;
const UUID_ARRAY_OID = 2951;

class SnakeCaseNamingStrategy extends DefaultNamingStrategy {
  override columnName(propertyName: string, customName: string | undefined): string {
    return customName ?? propertyName.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
  }
}

/** UUIDs are never quoted, so this is much faster than pg's general array parser. */
function parseUuidArray(text: string): string[] {
  return text === '{}' ? [] : text.slice(1, -1).split(',');
}

/** By default pg turns a `date` into a `Date` in the process zone, and a count into a string. */
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.DATE, String);
  parsers.setTypeParser(types.builtins.INT8, Number);
  parsers.setTypeParser(UUID_ARRAY_OID, 'text', parseUuidArray);
  return parsers;
}

export function createDataSourceOptions(databaseUrl: string): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    applicationName: 'sidetowel',
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    // Selects gen_random_uuid(), which PostgreSQL has built in.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    namingStrategy: new SnakeCaseNamingStrategy(),
    entities: [path.join(__dirname, '../*/entities/*.entity.{js,ts}')],
    migrations: [path.join(__dirname, '../migrations/*.{js,ts}')],
    extra: {
      types: createTypeParsers(),
      // JIT compilation takes longer than any query here takes to run.
      options: '-c jit=off',
      // Detects a connection that died silently, which would otherwise block a job indefinitely.
      keepAlive: true,
      keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    },
  };
}

import path from 'node:path';
import { toFieldErrors } from '@sidetowel/shared';
import { z } from 'zod';

/** An abstract class, so that it serves as both the type and the injection token. */
export abstract class Settings {
  abstract databaseUrl: string;
  abstract host: string;
  abstract port: number;
  /** The address at which users reach this server, without a trailing slash. */
  abstract publicUrl: string;
  abstract smtpUrl: string;
  abstract mailFrom: string;
  abstract filesDirectory: string;
  abstract logLevel: string;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  abstract trustedProxyCount: number;
}

const portMessage = 'must be a port number from 0 to 65535';

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce
    .number(portMessage)
    .int(portMessage)
    .min(0, portMessage)
    .max(65535, portMessage)
    .default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be a sender address').includes('@', 'must be a sender address'),
  FILES_DIR: z.string('must be a directory path'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
});

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  // An empty value counts as unset. `PORT=` would otherwise be coerced to 0, a random port.
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) {
    const lines = Object.entries(toFieldErrors(error.issues)).map(
      ([name, message]) => `  ${name}: ${message}`,
    );
    throw new Error(['Invalid settings:', ...lines].join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL.replace(/\/+$/, ''),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    filesDirectory: path.resolve(data.FILES_DIR),
    logLevel: data.LOG_LEVEL,
    trustedProxyCount: data.TRUSTED_PROXIES,
  };
}

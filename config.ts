declare const process: { env: { SIDETOWEL_API_URL?: string } };

/**
 * The server's address, without a trailing slash. Babel inlines the variable at build time, and
 * metro.config.js fails a release build unless it is an https URL.
 */
export const API_URL = (process.env.SIDETOWEL_API_URL ?? '').replace(/\/+$/, '');

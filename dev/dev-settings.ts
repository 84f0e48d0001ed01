import { config as loadDotenv } from 'dotenv';

loadDotenv({ quiet: true });

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://sidetowel:sidetowel@localhost:5432/sidetowel';

export const API_PORT = process.env.PORT ?? '3000';
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5173';
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export const MAIL_FROM = 'Sidetowel <mail@sidetowel.example>';

export const { CHROMIUM_PATH } = process.env;

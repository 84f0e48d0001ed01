import type { NestExpressApplication } from '@nestjs/platform-express';
import { createServer } from '@sidetowel/server/create-server';
import type { ServerOptions } from '@sidetowel/server/server-options';
import type { Request, Response } from 'express';
import { CAUGHT_MESSAGES_PATH, type CaughtMessage } from '../caught-message';
import { createPushCatcher } from './push-catcher';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The real server on loopback, open to the browser preview, with pushes caught in `messages`. */
export async function startDevServer(
  options: ServerOptions,
  messages: CaughtMessage[],
): Promise<NestExpressApplication> {
  const app = await createServer({ pushSender: createPushCatcher(messages), ...options });
  app.enableCors({ origin: LOOPBACK_ORIGIN_PATTERN, exposedHeaders: '*', maxAge: 3600 });
  app.use(CAUGHT_MESSAGES_PATH, (_request: Request, response: Response) => response.json(messages));
  await app.listen(options.settings.port, '127.0.0.1');
  return app;
}

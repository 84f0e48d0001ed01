import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { pino } from 'pino';
import { DataSource } from 'typeorm';
import { AppModule } from './app.module';
import { ErrorResponseFilter } from './common/error-response.filter';
import { createNestLogger, createRequestLogger } from './common/logging';
import { RequestValidationPipe } from './common/request-validation.pipe';
import { migrateDatabase } from './database/migrate';
import { serveOpenApi } from './open-api';
import type { ServerOptions } from './server-options';

// Fits a run of 200 answers with a 5,000-character note each, at three bytes a character.
const MAX_JSON_BODY_SIZE = '4mb';

// Upgrading requests to HTTPS would leave /docs without its assets on a plain HTTP server.
const HELMET_OPTIONS = { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } };

/** iOS would otherwise keep responses in its URL cache on disk after a sign-out. */
const forbidCaching: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};

/** Connects to the database, migrates it, and returns the server, which is not yet listening. */
export async function createServer(options: ServerOptions): Promise<NestExpressApplication> {
  const logger = pino({ level: options.settings.logLevel }, options.logDestination);
  const app = await NestFactory.create<NestExpressApplication>(AppModule.register(options), {
    logger: createNestLogger(logger),
    abortOnError: false,
    bodyParser: false,
  });
  await migrateDatabase(app.get(DataSource));
  app.set('trust proxy', options.settings.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet(HELMET_OPTIONS), forbidCaching);
  app.useBodyParser('json', { limit: MAX_JSON_BODY_SIZE });
  app.useGlobalFilters(new ErrorResponseFilter());
  app.useGlobalPipes(new RequestValidationPipe());
  serveOpenApi(app);
  return app;
}

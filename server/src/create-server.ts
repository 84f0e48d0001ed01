import 'reflect-metadata';
import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { toFieldErrors } from '@sidetowel/shared';
import helmet from 'helmet';
import { pino } from 'pino';
import { DataSource } from 'typeorm';
import { AppModule } from './app.module';
import { ErrorResponseFilter } from './common/error-response.filter';
import { InvalidFieldsException } from './common/exceptions';
import { createNestLogger, createRequestLogger } from './common/logging';
import { migrateDatabase } from './database/migrate';
import type { ServerOptions } from './server-options';

// Fits a run of 200 answers with a 5,000-character note each, at three bytes a character.
const MAX_JSON_BODY_SIZE = '4mb';

function serveOpenApi(app: NestExpressApplication): void {
  const config = new DocumentBuilder()
    .setTitle('Sidetowel API')
    .addBearerAuth({ type: 'http', bearerFormat: 'session token' })
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('docs', app, () => SwaggerModule.createDocument(app, config), {
    jsonDocumentUrl: 'openapi.json',
  });
}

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
  app.use(createRequestLogger(logger), helmet());
  app.useBodyParser('json', { limit: MAX_JSON_BODY_SIZE });
  app.useGlobalFilters(new ErrorResponseFilter());
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: issues => new InvalidFieldsException(toFieldErrors(issues)),
    }),
  );
  serveOpenApi(app);
  return app;
}

import type { LoggerService } from '@nestjs/common';
import type { Request, RequestHandler, Response } from 'express';
import type { Level, Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the route pattern only, because headers, bodies, paths and queries can hold secrets. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method }),
      res: (response: Response) => ({
        route: response.req.route?.path,
        status: response.statusCode,
      }),
    },
  });
}

export function createNestLogger(logger: Logger): LoggerService {
  const createWriter =
    (level: Level) =>
    (message: unknown, ...details: unknown[]) => {
      // The stack alone is logged: a query error's other properties hold the query's parameters.
      const text = message instanceof Error ? message.stack : String(message);
      logger[level]({ context: details.at(-1) }, text);
    };
  return {
    log: createWriter('info'),
    warn: createWriter('warn'),
    error: createWriter('error'),
    debug: createWriter('debug'),
  };
}

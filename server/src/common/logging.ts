import type { ServerResponse } from 'node:http';
import type { Request } from 'express';
import { LoggerModule } from 'nestjs-pino';
import type { Settings } from '../settings';

/** PostgreSQL's data exceptions and JSON's syntax errors quote the input in their message. */
const quotesInput = (error: NodeJS.ErrnoException) =>
  error instanceof SyntaxError || String(error.code).startsWith('22');

/** Leaves out the query parameters, request bodies and headers that libraries attach to errors. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: (error as NodeJS.ErrnoException).code,
    message: quotesInput(error) ? undefined : error.message,
    stack: error.stack?.match(/(?<=^ {4}at ).*/gm),
  };
}

/** One line a request, without its query, headers or body. */
export const loggingModule = (settings: Settings) =>
  LoggerModule.forRoot({
    forRoutes: ['{*path}'],
    pinoHttp: {
      level: settings.LOG_LEVEL,
      wrapSerializers: false,
      serializers: {
        req: ({ method, originalUrl }: Request) => ({ method, path: originalUrl.split('?')[0] }),
        res: ({ statusCode }: ServerResponse) => ({ status: statusCode }),
        err: describeError,
      },
    },
  });

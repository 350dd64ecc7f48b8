import { STATUS_CODES } from 'node:http';
import { errorOfIssues } from '@daykeel/domain';
import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { Response } from 'express';
import { ZodValidationException } from 'nestjs-zod';
import { z, ZodError } from 'zod';
import { isMissingReference, isPassingFailure } from '../database/failures';
import { notFound, Refusal } from './refusal';

/** What Express's body parsers throw for a body that is too large, cut short or undecodable. */
const bodyErrorSchema = z.object({ expose: z.literal(true), status: z.int().min(400).max(499) });

function ofStatus(status: number, message?: string): Refusal {
  const name = STATUS_CODES[status] ?? 'Error';
  return new Refusal(status, name.toLowerCase().replaceAll(' ', '_'), message ?? name);
}

export function refusalFor(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodValidationException) return refusalFor(error.getZodError());
  if (error instanceof ZodError) {
    const { code, message, fields } = errorOfIssues(error.issues);
    return new Refusal(422, code, message, fields);
  }
  if (error instanceof HttpException) {
    return error.getStatus() === 404 ? notFound() : ofStatus(error.getStatus(), error.message);
  }
  // What the request refers to was deleted while it ran.
  if (isMissingReference(error)) return notFound();
  const bodyError = bodyErrorSchema.safeParse(error).data;
  return bodyError && ofStatus(bodyError.status);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger('Request');

  catch(error: unknown, host: ArgumentsHost) {
    const response = host.switchToHttp().getResponse<Response>();
    const { status, code, message, fields, retryAfterSeconds } =
      refusalFor(error) ?? this.unexpected(error);
    // A stream that fails half-way must not look complete.
    if (response.headersSent) return void response.destroy();
    if (retryAfterSeconds) response.setHeader('Retry-After', retryAfterSeconds);
    response.status(status).type('json').json({ code, message, fields });
  }

  private unexpected(error: unknown): Refusal {
    this.logger.error({ err: error, msg: 'The request failed' });
    return isPassingFailure(error)
      ? new Refusal(503, 'unavailable', 'The database is not answering. Try again shortly')
      : new Refusal(500, 'internal', 'Something went wrong on the server');
  }
}

import { promisify } from 'node:util';
import { idSchema } from '@daykeel/domain';
import { createParamDecorator, Param, type ExecutionContext } from '@nestjs/common';
import { raw, type Request } from 'express';
import { fileTooLarge, notAFile, notFound } from './refusal';

/** What is not a UUID names nothing, so it gets the 404 of an unknown id. */
export function pathId(value: unknown): string {
  const id = idSchema.safeParse(value).data;
  if (!id) throw notFound();
  return id;
}

export const IdParam = (name = 'id') => Param(name, { transform: pathId });

/** The request's body as a Buffer, read only once the guards have let the caller in. */
export const Upload = createParamDecorator(async (maxBytes: number, context: ExecutionContext) => {
  const http = context.switchToHttp();
  const request = http.getRequest<Request>();
  // The parser would wait for the whole of an oversized body before refusing it.
  if (Number(request.headers['content-length']) > maxBytes) throw fileTooLarge(maxBytes);
  await promisify(raw({ type: () => true, limit: maxBytes }))(request, http.getResponse());
  if (Buffer.isBuffer(request.body)) return request.body;
  throw notAFile();
});

import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_IMPORT_BYTES, newId } from '@daykeel/domain';
import type { Request } from 'express';
import { fileTooLarge, notAFile, Refusal } from '../../common/refusal';

export interface FileBytes {
  size: number;
  /** Gives up to `length` bytes from `start`, and none beyond the end. */
  read(start: number, length: number): Promise<Buffer>;
}

async function* bodyOf(request: Request) {
  let size = 0;
  try {
    // The connection must outlive a refusal, which is sent on it.
    for await (const chunk of request.iterator({ destroyOnReturn: false })) {
      size += (chunk as Buffer).length;
      if (size > MAX_IMPORT_BYTES) break;
      yield chunk as Buffer;
    }
  } catch {
    throw new Refusal(400, 'bad_request', 'The file did not arrive whole');
  }
  if (size > MAX_IMPORT_BYTES) throw fileTooLarge(MAX_IMPORT_BYTES);
}

/**
 * Holds the request's body on disk while `work` runs, so that uploads cost no memory. The file loses
 * its name before anything is written, and so is gone even if the process is killed.
 */
export async function withReceivedFile<T>(request: Request, work: (file: FileBytes) => Promise<T>) {
  if (Number(request.headers['content-length']) > MAX_IMPORT_BYTES)
    throw fileTooLarge(MAX_IMPORT_BYTES);
  if (request.body !== undefined) throw notAFile();

  const path = join(tmpdir(), `daykeel-${newId()}`);
  const handle = await open(path, 'wx+', 0o600);
  try {
    await unlink(path);
    for await (const chunk of bodyOf(request)) await handle.appendFile(chunk);
    return await work({
      size: (await handle.stat()).size,
      async read(start, length) {
        const { buffer, bytesRead } = await handle.read(Buffer.alloc(length), 0, length, start);
        return buffer.subarray(0, bytesRead);
      },
    });
  } finally {
    await handle.close();
  }
}

import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { extname, join } from 'node:path';
import { SECOND, type ScanHints } from '@daykeel/domain';
import type { ScanOutcome, ScanRequest } from './scan-outcome';

export interface PhotoReader {
  read(image: Uint8Array, hints: ScanHints): Promise<ScanOutcome>;
  close(): void;
}

const MOST_WAITING = 32;
const GIVE_UP_AFTER = 60 * SECOND;

const startProcess = (execArgv: string[]) =>
  fork(join(__dirname, `reader-process${extname(__filename)}`), {
    execArgv,
    serialization: 'advanced',
    // Without this, ONNX Runtime reports its use to Microsoft.
    env: { ...process.env, ORT_DISABLE_TELEMETRY: '1' },
  });

async function answerOf(reader: ChildProcess, request: ScanRequest): Promise<ScanOutcome> {
  const ended = new AbortController();
  const abort = () => ended.abort(new Error('The photo reader stopped without an answer'));
  const deadline = setTimeout(() => reader.kill('SIGKILL'), GIVE_UP_AFTER);
  reader.once('disconnect', abort).send(request);
  try {
    const [outcome] = await once(reader, 'message', { signal: ended.signal });
    return outcome as ScanOutcome;
  } finally {
    clearTimeout(deadline);
    reader.off('disconnect', abort);
  }
}

/**
 * Reads photos one at a time in a process of its own, since ONNX Runtime blocks the thread that
 * calls it. The process starts with the first photo, and again if one has made it crash.
 */
export function createPhotoReader(nodeOptions = process.execArgv): PhotoReader {
  let reader: ChildProcess | undefined;
  let queue: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  return {
    async read(image, hints) {
      if (waiting >= MOST_WAITING) return 'reader_busy';
      waiting += 1;
      const outcome = queue.then(() => {
        if (!reader?.connected) reader = startProcess(nodeOptions);
        return answerOf(reader, { image, hints });
      });
      const leave = () => (waiting -= 1);
      queue = outcome.then(leave, leave);
      return outcome;
    },
    close: () => void reader?.kill(),
  };
}

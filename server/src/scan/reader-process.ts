import { loadDetector } from './reader/detector';
import { readPhoto } from './reader/read-photo';
import type { ScanRequest } from './scan-outcome';

const detector = loadDetector();

// An error ends this process, which fails that one request. So does the server's own end.
process.on('message', async ({ image, hints }: ScanRequest) => {
  process.send?.(await readPhoto(await detector, image, hints));
});

import type { Files } from '../../../src/platform/files';
import { chooseFile } from './choose-file';

/** The browser's download stands in for the share sheet. */
export const files: Files = {
  async pickCsv() {
    const file = await chooseFile('.csv,.tsv,.txt');
    return file && { name: file.name, size: file.size, read: async () => file };
  },
  async downloadAndShare({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`The download failed with status ${response.status}`);
    const href = URL.createObjectURL(await response.blob());
    downloads.push(href);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  clear: async () => downloads.splice(0).forEach(href => URL.revokeObjectURL(href)),
};

const downloads: string[] = [];

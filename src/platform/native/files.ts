import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { Files } from '../files';

const SHARED = `${CachesDirectoryPath}/shared`;

export const files: Files = {
  async pickCsv() {
    try {
      // Apps label their CSV files with all kinds of types, so a filter would hide real ones.
      const [{ uri, name, size }] = await pick({ type: types.allFiles });
      // iOS removes the picker's copy within minutes, perhaps between the preview and the import.
      let content: Blob | undefined;
      const read = async () => (content ??= await (await fetch(uri)).blob());
      return { name: name ?? '', size: size ?? 0, read };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },

  async downloadAndShare({ url, headers, fileName, mimeType }) {
    const toFile = `${SHARED}/${fileName}`;
    await mkdir(SHARED);
    const { statusCode } = await downloadFile({ fromUrl: url, toFile, headers, cacheable: false })
      .promise;
    if (statusCode !== 200) throw new Error(`The download failed with status ${statusCode}`);
    await Share.open({ url: encodeURI(`file://${toFile}`), type: mimeType, failOnCancel: false });
  },

  async clear() {
    if (await exists(SHARED)) await unlink(SHARED);
  },
};

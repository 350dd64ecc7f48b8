import { MAX_IMPORT_BYTES, newId, type ImportAnswers, type ImportResult } from '@daykeel/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnack } from '../../../components/Snackbar';
import type { PickedFile } from '../../../platform/files';
import { ApiError } from '../../../services/http/api-error';
import { useServices } from '../../../services/services-context';
import { IMPORT_TIMEOUT, useImportsRefresh } from './use-imports';

/** One sending of a file: for a preview or, with an `id`, to save its readings. */
export interface Attempt {
  file: PickedFile;
  answers: ImportAnswers;
  id?: string;
}

const tooLarge = () =>
  new ApiError(413, { code: 'payload_too_large', message: 'The file is too large' });

/** Takes a file from being chosen, through any questions and the preview, to being imported. */
export function useFileImport() {
  const { t } = useTranslation('transfer');
  const snack = useSnack();
  const { api, ports } = useServices();
  const refresh = useImportsRefresh();
  const [sentShare, setSentShare] = useState(0);

  const sending = useMutation({
    async mutationFn({ file, answers, id }: Attempt) {
      if (file.size > MAX_IMPORT_BYTES) throw tooLarge();
      setSentShare(0);
      const { data } = await api.post<ImportResult>('/imports', await file.read(), {
        params: { ...answers, id, preview: !id, timeZone: ports.clock.timeZone() },
        headers: { 'Content-Type': 'text/csv' },
        timeout: IMPORT_TIMEOUT,
        onUploadProgress: ({ progress = 0 }) => setSentShare(progress),
      });
      return data;
    },
    onSettled(_result, _error, { id }) {
      if (id) refresh();
    },
  });
  const { variables: attempt, mutate: send } = sending;

  return {
    attempt,
    result: sending.data,
    error: sending.error,
    /** How much of the file has left the phone, from 0 to 1. */
    sentShare,
    async choose() {
      try {
        const file = await ports.files.pickCsv();
        if (file) send({ file, answers: {} });
      } catch {
        snack({ message: t('import.failure.unopened') });
      }
    },
    answer: (answer: ImportAnswers) =>
      attempt && send({ file: attempt.file, answers: { ...attempt.answers, ...answer } }),
    confirm: () => attempt && send({ ...attempt, id: newId() }),
    startOver: sending.reset,
  };
}
export type FileImportFlow = ReturnType<typeof useFileImport>;

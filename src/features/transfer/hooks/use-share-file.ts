import { unitChoicesSchema } from '@daykeel/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSnack } from '../../../components/Snackbar';
import { useWording } from '../../../i18n/WordingProvider';
import type { Download } from '../../../platform/files';
import { useServices } from '../../../services/services-context';
import { useSignedIn } from '../../../services/session/use-session';

interface ServerFile extends Pick<Download, 'fileName' | 'mimeType'> {
  url: string;
  params: object;
}

/** Has the server write a file in this person's language and units, and opens the share sheet. */
export function useShareFile() {
  const { t } = useTranslation('transfer');
  const snack = useSnack();
  const { api, ports } = useServices();
  const { account, user, token } = useSignedIn();
  const { language, country, hour12 } = useWording().choices;

  /** A file made without this phone's latest answers would show taken doses as missed. */
  async function sendUnsent() {
    const { status, run } = account.sync;
    if (status.getState().unsent === 0) return;
    await run();
    if (status.getState().trouble) throw new Error('The latest changes could not be sent');
  }

  return useMutation({
    async mutationFn({ url, params, ...file }: ServerFile) {
      await sendUnsent();
      const reader = { ...unitChoicesSchema.parse(user), language, country, hour12 };
      await ports.files.downloadAndShare({
        ...file,
        url: api.getUri({ url, params: { ...params, ...reader } }),
        headers: { Authorization: `Bearer ${token}` },
      });
    },
    onError: () => snack({ message: t(ports.connectivity.isOnline() ? 'shareFailed' : 'offline') }),
  });
}

import type { ProfileChange } from '@daykeel/domain';
import { useAttempt } from '../../../components/Snackbar';
import { useServices } from '../../../services/services-context';
import { useUser } from '../../../services/session/use-session';

export function useChangeableUser() {
  const { session } = useServices();
  const attempt = useAttempt();
  return [
    useUser(),
    (change: ProfileChange) => attempt(() => session.changeProfile(change)),
  ] as const;
}

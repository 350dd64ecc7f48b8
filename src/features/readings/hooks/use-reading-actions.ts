import { useMemo } from 'react';
import { usePorts } from '../../../services/services-context';
import { useAccount } from '../../../services/session/use-session';
import { createReadingActions } from '../reading-actions';

export function useReadingActions() {
  const account = useAccount();
  const { clock } = usePorts();
  return useMemo(() => createReadingActions(account, clock), [account, clock]);
}

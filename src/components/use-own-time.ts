import { localDateOf, namedZone } from '@daykeel/domain';
import { useFormat } from '../i18n/WordingProvider';
import { usePorts } from '../services/services-context';
import { useNow } from '../services/use-now';

/** Writes ISO instants by this phone's own clock, for events outside a patient's records. */
export function useOwnTime() {
  const format = useFormat();
  const now = useNow();
  const zone = namedZone(usePorts().clock.timeZone());
  return {
    moment: (iso: string) => format.moment(Date.parse(iso), zone, now),
    date: (iso: string) => format.date(localDateOf(Date.parse(iso), zone), 'withYear'),
    ago: (iso: string) => format.ago(Date.parse(iso), now),
  };
}

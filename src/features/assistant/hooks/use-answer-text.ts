import { effectiveRanges } from '@daykeel/domain';
import { useWording } from '../../../i18n/WordingProvider';
import { doseSourceOf } from '../../../services/doses/dose-source';
import { usePorts } from '../../../services/services-context';
import { useSignedIn } from '../../../services/session/use-session';
import { createAnswerText } from '../answer-text';

/** Returns a function that reads the records as they are when it is called. */
export function useAnswerText() {
  const wording = useWording();
  const { clock } = usePorts();
  const { account, user } = useSignedIn();
  const { records } = account;
  return () => {
    const source = {
      doses: doseSourceOf(records),
      stockChanges: records.list('stock_change'),
      ranges: effectiveRanges(records.list('safe_range')),
      series: records.series,
    };
    return createAnswerText(wording, user, source, clock.now());
  };
}

import { bedInstantOf, limitsFor, localDateOf, MINUTE, type Reading } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/Panel';
import { useMeasureText } from '../../../components/use-measure-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { usePatientZone, useRecords } from '../../../services/records/use-records';
import { useNow } from '../../../services/use-now';
import { useRanges } from '../hooks/use-ranges';
import { pulseTakenWith } from '../reading-lookup';

/** Everything that is known of a reading beside its value. */
export function ReadingFacts({ reading }: { reading: Reading }) {
  const { type, mealTag, note, spanMinutes } = reading;
  const { t } = useTranslation('readings');
  const text = useMeasureText();
  const format = useFormat();
  const zone = usePatientZone();
  const now = useNow();
  const limits = limitsFor(reading, useRanges());
  const pulse = pulseTakenWith(useRecords('reading'), reading);

  const takenAt = Date.parse(reading.takenAt);
  const moment = (instant: number) => format.moment(instant, zone, now);

  function when(): { title: string; value: string } {
    if (type === 'sleep') return { title: t('form.wakeTime'), value: moment(takenAt) };
    if (type !== 'steps') return { title: t('form.time'), value: moment(takenAt) };
    if (spanMinutes) {
      const until = format.timeAt(takenAt + spanMinutes * MINUTE, zone);
      return { title: t('form.time'), value: t('span', { low: moment(takenAt), high: until }) };
    }
    const day = format.day(localDateOf(takenAt, zone), localDateOf(now, zone));
    return { title: t('form.day'), value: day };
  }

  return (
    <RowGroup>
      {pulse && <ListRow title={text.name('pulse')} value={text.full(pulse)} />}
      {type === 'sleep' && (
        <ListRow title={t('form.bedTime')} value={moment(bedInstantOf(reading))} />
      )}
      <ListRow {...when()} />
      {mealTag && <ListRow title={t('form.meal')} value={text.mealTag(mealTag)} />}
      <ListRow title={t('detail.source')} value={text.source(reading.source)} />
      {limits && <ListRow title={t('detail.range')} detail={text.range(type, limits)} />}
      {note ? <ListRow title={t('form.note')} detail={note} /> : null}
    </RowGroup>
  );
}

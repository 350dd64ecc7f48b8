import {
  dosesOnDates,
  localDateOf,
  monthStartOf,
  type Dose,
  type DoseSource,
  type LocalDate,
} from '@daykeel/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../components/ActionButton';
import { RowGroup } from '../../../../components/Panel';
import { SectionTitle } from '../../../../components/SectionTitle';
import { Text } from '../../../../components/Text';
import { useFormat } from '../../../../i18n/WordingProvider';
import { useNow } from '../../../../services/use-now';
import { monthEndOf } from '../../month-end';
import { AdherenceCalendar } from '../AdherenceCalendar';
import { DoseRecordRow } from '../DoseRecordRow';
import { DoseSheet } from '../dose-sheet/DoseSheet';

const ROWS_AT_A_TIME = 7;

/** A month's calendar, and beneath it that month's doses so far or those of the day picked. */
export function MedicineHistory({ source }: { source: DoseSource }) {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  const now = useNow();
  const [{ month, day, rows = ROWS_AT_A_TIME }, show] = useState<{
    month: LocalDate;
    day?: LocalDate;
    rows?: number;
  }>({
    month: monthStartOf(localDateOf(now, source.zone)),
  });
  const [opened, setOpened] = useState<Dose | null>(null);
  const doses = useMemo(
    () =>
      dosesOnDates(source, day ?? month, day ?? monthEndOf(month), now)
        .filter(dose => day || dose.answer || dose.dueAt <= now)
        .reverse(),
    [source, month, day, now],
  );
  return (
    <>
      <AdherenceCalendar
        source={source}
        month={month}
        selected={day}
        onMonth={next => show({ month: next })}
        onPick={date => show({ month, day: date })}
      />
      <SectionTitle
        title={t('detail.history')}
        action={
          day !== undefined && (
            <ActionButton
              kind="plain"
              height="compact"
              label={t('detail.wholeMonth')}
              onPress={() => show({ month })}
            />
          )
        }
      />
      {doses.length === 0 ? (
        <Text color="quiet">{t('detail.noHistory')}</Text>
      ) : (
        <RowGroup>
          {doses.slice(0, rows).map(dose => (
            <DoseRecordRow
              key={dose.key}
              dose={dose}
              title={format.moment(dose.dueAt, source.zone, now)}
              zone={source.zone}
              now={now}
              onPress={() => setOpened(dose)}
            />
          ))}
          {doses.length > rows && (
            <ActionButton
              kind="plain"
              label={t('detail.showMore')}
              onPress={() => show({ month, day, rows: rows * 3 })}
            />
          )}
        </RowGroup>
      )}
      {opened && <DoseSheet dose={opened} fromHistory onClose={() => setOpened(null)} />}
    </>
  );
}

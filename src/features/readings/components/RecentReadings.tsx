import type { ReadingType } from '@daykeel/domain';
import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Panel, Rule } from '../../../components/Panel';
import { ReadingRow } from '../../../components/ReadingRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormat } from '../../../i18n/WordingProvider';
import { useStack } from '../../../navigation/screen-types';
import { usePatientZone, useRecords } from '../../../services/records/use-records';
import { useNow } from '../../../services/use-now';
import { space } from '../../../theme';
import { useRanges } from '../hooks/use-ranges';
import { addressOf } from '../reading-lookup';

const SHOWN = 3;

export function RecentReadings({ type }: { type: ReadingType }) {
  const { t } = useTranslation('readings');
  const stack = useStack();
  const format = useFormat();
  const zone = usePatientZone();
  const now = useNow();
  const ranges = useRanges();
  const records = useRecords('reading');
  const recent = useMemo(() => records.latestReadings(type, SHOWN), [records, type]);
  if (recent.length === 0) return null;

  return (
    <Panel style={{ gap: 0, paddingVertical: space.xs }}>
      <SectionTitle
        title={t('log.recent')}
        action={
          <ActionButton
            label={t('log.seeAll')}
            kind="plain"
            height="compact"
            onPress={() => stack.navigate('ReadingHistory', { type })}
          />
        }
      />
      {recent.map((reading, index) => (
        <Fragment key={reading.id}>
          {index > 0 && <Rule />}
          <ReadingRow
            reading={reading}
            ranges={ranges}
            when={format.moment(Date.parse(reading.takenAt), zone, now)}
            onPress={() => stack.navigate('ReadingDetail', addressOf(reading))}
          />
        </Fragment>
      ))}
    </Panel>
  );
}

import { effectiveRanges, namedZone, type PatientOverview, type Zone } from '@daykeel/domain';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../components/ActionButton';
import { Banner } from '../../../../components/Banner';
import { RowGroup } from '../../../../components/Panel';
import { ReadingRow } from '../../../../components/ReadingRow';
import { SectionTitle } from '../../../../components/SectionTitle';
import { Text } from '../../../../components/Text';
import { useFormat } from '../../../../i18n/WordingProvider';
import { usePorts } from '../../../../services/services-context';
import { useNow } from '../../../../services/use-now';

const SHOWN_AT_FIRST = 4;

export function RecentReadings({ overview, zone }: { overview: PatientOverview; zone: Zone }) {
  const { t } = useTranslation('roster');
  const { clock } = usePorts();
  const format = useFormat();
  const now = useNow();
  const [all, setAll] = useState(false);
  const { readings } = overview;
  const ranges = effectiveRanges(overview.ranges);
  return (
    <>
      {zone(now) !== namedZone(clock.timeZone())(now) && (
        <Banner
          tone="quiet"
          icon={Globe}
          title={t('otherZone', { time: format.timeAt(now, zone) })}
        />
      )}
      <SectionTitle
        title={t('readings.title')}
        action={
          readings.length > SHOWN_AT_FIRST && (
            <ActionButton
              label={t(all ? 'readings.fewer' : 'readings.more')}
              kind="plain"
              height="compact"
              onPress={() => setAll(!all)}
            />
          )
        }
      />
      {readings.length === 0 ? (
        <Text color="quiet">{t('readings.none')}</Text>
      ) : (
        <RowGroup>
          {readings.slice(0, all ? undefined : SHOWN_AT_FIRST).map(reading => (
            <ReadingRow
              key={reading.id}
              named
              reading={reading}
              ranges={ranges}
              when={format.moment(Date.parse(reading.takenAt), zone, now)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

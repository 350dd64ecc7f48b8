import {
  adherenceOf,
  dosesOnDates,
  localDateOf,
  shiftDays,
  type DoseSource,
} from '@daykeel/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../../../components/Grid';
import { Meter } from '../../../../components/Meter';
import { Panel } from '../../../../components/Panel';
import { Text } from '../../../../components/Text';
import { useFormat } from '../../../../i18n/WordingProvider';
import { useNow } from '../../../../services/use-now';

function AdherenceTile({ source, days }: { source: DoseSource; days: number }) {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  const now = useNow();
  const { taken, due, percent } = useMemo(() => {
    const today = localDateOf(now, source.zone);
    return adherenceOf(dosesOnDates(source, shiftDays(today, 1 - days), today, now));
  }, [source, days, now]);
  const title = t('detail.lastDays', { count: days });
  return (
    <Panel gap="xs" style={{ flexGrow: 1 }}>
      <Text variant="detail" color="quiet">
        {title}
      </Text>
      <Text variant="title">{percent === null ? '—' : format.percent(percent)}</Text>
      <Meter label={title} share={(percent ?? 0) / 100} color="good" />
      <Text variant="caption" color="quiet">
        {due === 0
          ? t('detail.nothingDue')
          : t('detail.takenOf', { taken: format.number(taken), total: format.number(due) })}
      </Text>
    </Panel>
  );
}

export function AdherenceTiles({ source }: { source: DoseSource }) {
  return (
    <Grid>
      <AdherenceTile source={source} days={7} />
      <AdherenceTile source={source} days={30} />
    </Grid>
  );
}

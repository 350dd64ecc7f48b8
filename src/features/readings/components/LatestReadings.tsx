import ChartSpline from 'lucide-react-native/icons/chart-spline';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { GlyphTile } from '../../../components/Glyph';
import { FIGURE_CELL_WIDTH, Grid } from '../../../components/Grid';
import { ListRow } from '../../../components/ListRow';
import { MEASURE_ORDER } from '../../../components/measures';
import { RowGroup } from '../../../components/Panel';
import { SectionTitle } from '../../../components/SectionTitle';
import { useStack } from '../../../navigation/screen-types';
import { useRecords } from '../../../services/records/use-records';
import { latestFigure } from '../reading-lookup';
import { LatestTile } from './LatestTile';

/** Today's section: the newest figure of every measure, and the way to log another. */
export function LatestReadings() {
  const { t } = useTranslation('readings');
  const stack = useStack();
  const records = useRecords('reading', 'zone_change');
  const latest = useMemo(
    () => MEASURE_ORDER.flatMap(type => latestFigure(records, type) ?? []),
    [records],
  );
  return (
    <>
      <SectionTitle
        title={t('latest.title')}
        action={
          <ActionButton
            label={t('latest.log')}
            aria-label={t('latest.logLabel')}
            icon={Plus}
            kind="tinted"
            height="compact"
            onPress={() => stack.navigate('LogReading')}
          />
        }
      />
      {latest.length === 0 ? (
        <RowGroup>
          <ListRow
            leading={<GlyphTile icon={ChartSpline} />}
            title={t('empty.title')}
            detail={t('empty.message')}
          />
        </RowGroup>
      ) : (
        <>
          <Grid cellWidth={FIGURE_CELL_WIDTH}>
            {latest.map(reading => (
              <LatestTile key={reading.type} reading={reading} />
            ))}
          </Grid>
          <ActionButton
            label={t('latest.all')}
            kind="plain"
            height="compact"
            onPress={() => stack.navigate('ReadingHistory')}
          />
        </>
      )}
    </>
  );
}

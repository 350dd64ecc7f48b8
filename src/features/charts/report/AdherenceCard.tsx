import { DOSE_OUTCOMES, type Adherence, type PeriodReport } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../components/Layout';
import { Meter } from '../../../components/Meter';
import { Panel, Rule } from '../../../components/Panel';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { dotted } from '../../../i18n/medicine-text';
import { useFormat } from '../../../i18n/WordingProvider';
import { size, space, useLook } from '../../../theme';
import { Captioned } from '../insights/Captioned';
import { ChangeLine } from '../insights/ChangeLine';
import { NO_FIGURE } from '../insights/FigureTile';

function directionOf(before: number, after: number) {
  if (after === before) return 'level';
  return after > before ? 'up' : 'down';
}

export function AdherenceCard({ report }: { report: PeriodReport }) {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { largeText } = useLook();
  const { adherence, medicines, period } = report;
  const before = report.previousAdherence.percent;
  const Heading = largeText ? Column : Row;

  const percentText = ({ percent }: Adherence) =>
    percent === null ? NO_FIGURE : format.percent(percent);
  const countsText = (counts: Adherence) =>
    dotted(
      ...DOSE_OUTCOMES.map(
        outcome => counts[outcome] > 0 && t(`adherence.${outcome}`, { count: counts[outcome] }),
      ),
    ) || t('adherence.noneDue');

  return (
    <Panel>
      <Heading gap="lg">
        <ProgressRing
          diameter={size.hero + (largeText ? size.iconTile : space.lg)}
          thickness={space.sm}
          color="good"
          share={(adherence.percent ?? 0) / 100}
        >
          <Text testID="adherence" variant="bar" weight="Bold">
            {percentText(adherence)}
          </Text>
        </ProgressRing>
        <Column fill={!largeText} gap="sm">
          <Captioned heading title={t('adherence.title')} detail={countsText(adherence)} />
          {before !== null && adherence.percent !== null && (
            <ChangeLine
              direction={directionOf(before, adherence.percent)}
              text={t(`adherence.before.${period.length}`, { percent: format.percent(before) })}
            />
          )}
        </Column>
      </Heading>
      {medicines.length > 0 && <Rule />}
      {medicines.map(medicine => (
        <Column key={medicine.id} gap="sm">
          <Captioned
            title={`${medicine.name} ${medicine.strength}`.trim()}
            detail={countsText(medicine)}
          >
            <Text variant="strong" tabular>
              {percentText(medicine)}
            </Text>
          </Captioned>
          {medicine.percent !== null && (
            <Meter label={medicine.name} share={medicine.percent / 100} color="good" />
          )}
        </Column>
      ))}
    </Panel>
  );
}

import { CARE_ADHERENCE_DAYS, isLowAdherence, type Adherence } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../../components/Layout';
import { Meter } from '../../../../components/Meter';
import { Panel } from '../../../../components/Panel';
import { SegmentSwitch } from '../../../../components/SegmentSwitch';
import { Text } from '../../../../components/Text';
import { useFormat } from '../../../../i18n/WordingProvider';

interface AdherencePanelProps {
  adherence: Adherence;
  days: number;
  onDays(days: number): void;
}

export function AdherencePanel({ adherence, days, onDays }: AdherencePanelProps) {
  const { t } = useTranslation('roster');
  const { number, percent: percentText } = useFormat();
  const { percent, taken, skipped, missed } = adherence;
  return (
    <Panel>
      <Row wrap justify="space-between">
        <Column style={{ maxWidth: '100%' }}>
          <Text variant="detail" color="quiet">
            {t('adherence.title')}
          </Text>
          <Text variant="figure">{percent === null ? '—' : percentText(percent)}</Text>
        </Column>
        <SegmentSwitch<number>
          label={t('adherence.period')}
          options={CARE_ADHERENCE_DAYS.map(count => ({
            value: count,
            label: t('adherence.days', { count }),
          }))}
          value={days}
          onChange={onDays}
        />
      </Row>
      {percent !== null && (
        <Meter
          label={t('adherence.title')}
          share={percent / 100}
          color={isLowAdherence(adherence) ? 'danger' : 'good'}
        />
      )}
      <Text variant="caption" color="quiet">
        {percent === null
          ? t('adherence.noneDue')
          : t('adherence.counts', {
              taken: number(taken),
              skipped: number(skipped),
              missed: number(missed),
            })}
      </Text>
    </Panel>
  );
}

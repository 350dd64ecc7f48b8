import type { ReadingUnit } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Layout';
import { Panel } from '../../../components/Panel';
import { Pill } from '../../../components/Pill';
import { SegmentSwitch } from '../../../components/SegmentSwitch';
import { Text } from '../../../components/Text';
import { useMeasureText } from '../../../components/use-measure-text';

interface UnitCheckProps {
  units: readonly ReadingUnit[];
  unit: ReadingUnit;
  doubtful: boolean;
  onChange(unit: ReadingUnit): void;
}

/** Says which unit the number is in. Changing it converts nothing. */
export function UnitCheck({ units, unit, doubtful, onChange }: UnitCheckProps) {
  const { t } = useTranslation(['scan', 'readings']);
  const text = useMeasureText();
  return (
    <Panel>
      <Row wrap justify="space-between">
        <Text variant="label">{t('result.unit')}</Text>
        {doubtful && <Pill tone="caution" label={t('readings:form.doubtful')} />}
      </Row>
      <SegmentSwitch
        label={t('result.unit')}
        options={units.map(value => ({ value, label: text.unitName(value) }))}
        value={unit}
        onChange={onChange}
      />
    </Panel>
  );
}

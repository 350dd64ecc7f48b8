import { shiftMonths } from '@daykeel/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { useOnline } from '../../../services/use-online';
import { useToday } from '../../../services/use-today';
import { ExportCard } from '../components/ExportCard';

const PERIODS = [
  { name: 'all', months: null },
  { name: 'year', months: 12 },
  { name: 'quarter', months: 3 },
] as const;

export function ExportDataScreen() {
  const { t } = useTranslation('transfer');
  const online = useOnline();
  const today = useToday();
  const [months, setMonths] = useState<number | null>(null);
  const choices = {
    today,
    from: months ? shiftMonths(today, -months) : undefined,
    disabled: !online,
  };
  return (
    <Page title={t('export.title')}>
      {!online && <Banner tone="caution" icon={CloudOff} title={t('offline')} />}
      <ChoiceChips<number | null>
        wrap
        label={t('export.period')}
        options={PERIODS.map(period => ({
          value: period.months,
          label: t(`export.periods.${period.name}`),
        }))}
        value={months}
        onChange={setMonths}
      />
      <ExportCard kind="readings" {...choices} />
      <ExportCard kind="doses" {...choices} />
      <ExportCard kind="record" {...choices} />
      <Text variant="caption" color="quiet" centered>
        {t('export.privacy')}
      </Text>
    </Page>
  );
}

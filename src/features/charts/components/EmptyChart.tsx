import { typedTypeOf, type Chart, type LocalDate } from '@daykeel/domain';
import Plus from 'lucide-react-native/icons/plus';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyState } from '../../../components/EmptyState';
import { MEASURES } from '../../../components/measures';
import { Panel } from '../../../components/Panel';
import { useChartContext } from '../hooks/chart-context';
import { useChartWords } from '../words/use-chart-words';

interface EmptyChartProps {
  chart: Chart;
  /** The last day on which this was measured, if it ever was. */
  lastDate: LocalDate | null;
  onShow(date: LocalDate): void;
}

export function EmptyChart({ chart: { type, period }, lastDate, onShow }: EmptyChartProps) {
  const { t, format, today } = useChartWords();
  const { own } = useChartContext();
  const neverMeasured = own ? t('empty.own') : t('empty.shared');
  return (
    <Panel gap="xxs">
      <EmptyState
        {...MEASURES[type]}
        title={t(`empty.title.${period.length}`)}
        message={lastDate ? t('empty.latest', { day: format.day(lastDate, today) }) : neverMeasured}
        action={
          own && {
            label: t('links.log'),
            icon: Plus,
            onPress: () => own.logReading(typedTypeOf(type)),
          }
        }
      />
      {lastDate && (
        <ActionButton
          kind="tinted"
          label={t('empty.showLatest')}
          onPress={() => onShow(lastDate)}
        />
      )}
      {own && !lastDate && (
        <ActionButton kind="tinted" label={t('empty.connect')} onPress={own.openConnections} />
      )}
    </Panel>
  );
}

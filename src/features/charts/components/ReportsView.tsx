import { REPORT_LENGTHS, type Period, type PeriodReport } from '@daykeel/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Panel } from '../../../components/Panel';
import { SegmentSwitch } from '../../../components/SegmentSwitch';
import { Text } from '../../../components/Text';
import { ShareReportButton } from '../../transfer/components/ShareReportButton';
import { useChartContext } from '../hooks/chart-context';
import { usePeriodChoice } from '../hooks/use-period-choice';
import { MedicineChanges } from '../insights/MedicineChanges';
import { TasksPanel } from '../insights/TasksPanel';
import { AdherenceCard } from '../report/AdherenceCard';
import { MeasureCards } from '../report/MeasureCards';
import type { ChartSource } from '../source/chart-source';
import { PeriodPager } from './PeriodPager';
import { PeriodScope } from './PeriodScope';

function ReportBody({ report, patientId }: { report: PeriodReport; patientId?: string }) {
  const { t } = useTranslation(['reports', 'charts', 'common']);
  const { own } = useChartContext();
  const { measures, period } = report;
  return (
    <>
      <ShareReportButton patientId={patientId} period={period} />
      <AdherenceCard report={report} />
      <MeasureCards report={report} />
      {measures.length === 0 && (
        <Panel>
          <EmptyState
            icon={FileText}
            title={t(`charts:empty.title.${period.length}`)}
            message={t('empty')}
            action={
              own && { label: t('charts:links.log'), icon: Plus, onPress: () => own.logReading() }
            }
          />
        </Panel>
      )}
      <TasksPanel tasks={report.tasks} />
      <MedicineChanges changes={report.changes} />
      <Text variant="caption" color="quiet" centered>
        {t('common:disclaimer')}
      </Text>
    </>
  );
}

/** One patient's daily, weekly and monthly reports. It belongs directly in a scrolling `Page`. */
export function ReportsView({ source }: { source: ChartSource }) {
  const { t } = useTranslation('reports');
  const choice = usePeriodChoice(REPORT_LENGTHS, source.zone);
  return (
    <PeriodScope source={source} choice={choice}>
      <SegmentSwitch<Period['length']>
        label={t('kind')}
        options={REPORT_LENGTHS.map(value => ({ value, label: t(`lengths.${value}`) }))}
        value={choice.period.length}
        onChange={length => choice.show({ length, date: choice.date })}
      />
      <PeriodPager choice={choice} query={source.report(choice.period)}>
        {report => <ReportBody report={report} patientId={source.patientId} />}
      </PeriodPager>
    </PeriodScope>
  );
}

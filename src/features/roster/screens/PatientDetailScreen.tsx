import {
  localDateOf,
  timelineZone,
  type Finding,
  type PatientOverview,
  type Zone,
} from '@daykeel/domain';
import Unlink from 'lucide-react-native/icons/unlink';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Fetched } from '../../../components/Fetched';
import { Page } from '../../../components/Page';
import { SegmentSwitch } from '../../../components/SegmentSwitch';
import { useStack, type ScreenProps } from '../../../navigation/screen-types';
import { isGone } from '../../../services/care/is-gone';
import { ChartsView } from '../../charts/components/ChartsView';
import { ReportsView } from '../../charts/components/ReportsView';
import { useRemoteChartSource } from '../../charts/source/remote-source';
import { CareControls } from '../components/patient/CareControls';
import { DoseSections } from '../components/patient/DoseSections';
import { PatientActions } from '../components/patient/PatientActions';
import { RecentReadings } from '../components/patient/RecentReadings';
import { StatusPanel } from '../components/patient/StatusPanel';
import { SavedCopyNotice } from '../components/SavedCopyNotice';
import { useTriageText } from '../hooks/use-triage-text';
import { useOverview } from '../queries/overview';
import { useHeldRoster } from '../queries/roster';

const PARTS = ['overview', 'charts', 'reports', 'care'] as const;

/** The roster looks back seven days, so the worst reading may lie in the calendar's last week. */
const chartOf = ({ type, worstAt }: Finding, zone: Zone) => ({
  type,
  date: worstAt && localDateOf(Date.parse(worstAt), zone),
});

export function PatientDetailScreen({ route }: ScreenProps<'PatientDetail'>) {
  // The key leaves nothing of one patient on screen when the next takes their place.
  return <PatientPage key={route.params.patientId} {...route.params} />;
}

function PatientPage({ patientId, only }: ScreenProps<'PatientDetail'>['route']['params']) {
  const { t } = useTranslation('roster');
  const stack = useStack();
  const text = useTriageText();
  const query = useOverview(patientId);
  const listed = useHeldRoster()?.items.find(item => item.patientId === patientId);
  const summary = query.data?.summary ?? listed;

  if (isGone(query.error)) {
    return (
      <Page title="">
        <EmptyState
          icon={Unlink}
          color="quiet"
          title={t('unlinked.title')}
          message={t('unlinked.message')}
          action={{ label: t('unlinked.back'), kind: 'tinted', onPress: () => stack.goBack() }}
        />
      </Page>
    );
  }
  return (
    <Page
      title={summary?.displayName ?? ''}
      subtitle={summary && text.synced(summary)}
      footer={query.data && <PatientActions overview={query.data} only={only} />}
    >
      <SavedCopyNotice query={query} />
      <Fetched query={query}>{overview => <PatientParts overview={overview} />}</Fetched>
    </Page>
  );
}

function PatientParts({ overview }: { overview: PatientOverview }) {
  const { t } = useTranslation('roster');
  const { summary, stays } = overview;
  const zone = useMemo(() => timelineZone(stays, 'UTC'), [stays]);
  const source = useRemoteChartSource(summary.patientId, zone);
  const [part, setPart] = useState<(typeof PARTS)[number]>('overview');
  const [opening, setOpening] = useState(summary.findings[0] && chartOf(summary.findings[0], zone));

  function openChart(finding: Finding) {
    setOpening(chartOf(finding, zone));
    setPart('charts');
  }

  return (
    <>
      <SegmentSwitch
        label={t('parts.label')}
        options={PARTS.map(value => ({ value, label: t(`parts.${value}`) }))}
        value={part}
        onChange={setPart}
      />
      {part === 'overview' && (
        <>
          <StatusPanel summary={summary} onOpenChart={openChart} />
          <RecentReadings overview={overview} zone={zone} />
          <DoseSections overview={overview} zone={zone} />
        </>
      )}
      {part === 'charts' && <ChartsView source={source} opening={opening} />}
      {part === 'reports' && <ReportsView source={source} />}
      {part === 'care' && <CareControls overview={overview} />}
    </>
  );
}

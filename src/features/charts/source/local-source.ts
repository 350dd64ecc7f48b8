import {
  buildChart,
  buildReport,
  chartNeeds,
  effectiveRanges,
  goalRecord,
  latestTimesOf,
  READING_TYPES,
  reportNeeds,
  type Entity,
  type Needs,
  type PatientFacts,
} from '@daykeel/domain';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryOptions } from '@tanstack/react-query';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { useStack } from '../../../navigation/screen-types';
import { DOSE_ENTITIES, doseSourceOf } from '../../../services/doses/dose-source';
import type { PatientRecords } from '../../../services/records/patient-records';
import { useAccount } from '../../../services/session/use-session';
import { useNow } from '../../../services/use-now';
import type { ChartSource, OwnActions } from './chart-source';

const CHARTED_ENTITIES: Entity[] = [...DOSE_ENTITIES, 'reading', 'safe_range', 'goal'];

const factsFor = (records: PatientRecords, needs: Needs): PatientFacts => ({
  series: needs.types.map(type => records.series(type, needs.samples)),
  doses: doseSourceOf(records),
  ranges: effectiveRanges(records.list('safe_range')),
  goals: records.list('goal'),
});

function useOwnActions(): OwnActions {
  const stack = useStack();
  const { records, userId } = useAccount();
  return useMemo(
    () => ({
      openChart: (type, { length, last }) =>
        stack.popTo('Home', { screen: 'Charts', params: { type, length, date: last } }),
      openReading: reading => stack.navigate('ReadingDetail', reading),
      openHistory: type => stack.navigate('ReadingHistory', { type }),
      logReading: type => stack.navigate('LogReading', { type }),
      openConnections: () => stack.navigate('Connections'),
      setGoal: (type, target) =>
        records.apply([{ entity: 'goal', record: goalRecord(userId, type, target) }]),
    }),
    [stack, records, userId],
  );
}

const neverChanges = () => () => undefined;

/** When charts were last due to be built. One out of sight must not slow a Take or an import. */
function useEdition(records: PatientRecords) {
  const inSight = useIsFocused();
  const now = useNow();
  const version = useSyncExternalStore(inSight ? records.subscribe : neverChanges, () =>
    records.version(CHARTED_ENTITIES),
  );
  const [seen, setSeen] = useState({ version, now });
  if (inSight && (seen.version !== version || seen.now !== now)) setSeen({ version, now });
  return seen;
}

/** The patient's own charts, built from this phone's records within the render that asks. */
export function useLocalChartSource(): ChartSource {
  const { records, userId } = useAccount();
  const own = useOwnActions();
  const { version, now } = useEdition(records);

  return useMemo(() => {
    const built = <T>(key: unknown[], build: () => T): UseQueryOptions<T> => ({
      queryKey: ['own-charts', userId, version, now, ...key],
      queryFn: build,
      initialData: build,
      staleTime: 'static',
      gcTime: 0,
    });
    return {
      zone: records.zone(),
      own,
      chart: (type, period) =>
        built([type, period], () =>
          buildChart(type, period, factsFor(records, chartNeeds(type, period, now)), now),
        ),
      report: period =>
        built(['report', period], () =>
          buildReport(period, factsFor(records, reportNeeds(period)), now),
        ),
      latest: () =>
        built(['latest'], () =>
          latestTimesOf(READING_TYPES.flatMap(type => records.latestReadings(type, 1))),
        ),
    };
  }, [records, userId, own, version, now]);
}

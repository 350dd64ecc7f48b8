import type { Chart, LatestTimes, PeriodReport, Zone } from '@daykeel/domain';
import type { UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../../services/services-context';
import type { ChartSource } from './chart-source';

/** A linked patient's charts, built by the server. `zone` is the patient's. */
export function useRemoteChartSource(patientId: string, zone: Zone): ChartSource {
  const { api } = useServices();
  return useMemo(() => {
    const fetched = <T>(resource: string, params = {}): UseQueryOptions<T> => ({
      queryKey: ['patient', patientId, resource, params],
      queryFn: async ({ signal }) =>
        (await api.get<T>(`/patients/${patientId}/${resource}`, { params, signal })).data,
    });
    return {
      patientId,
      zone,
      chart: (type, { length, first }) => fetched<Chart>('chart', { type, length, first }),
      report: ({ length, first }) => fetched<PeriodReport>('report', { length, first }),
      latest: () => fetched<LatestTimes>('last-measured'),
    };
  }, [api, patientId, zone]);
}

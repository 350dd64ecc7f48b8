import {
  derivedId,
  instantOf,
  localDateOf,
  MINUTE,
  spanOfDates,
  timeOfMinute,
  toIso,
  type Span,
  type Zone,
} from '@daykeel/domain';
import { groupBy } from '../../src/services/collections';
import type { Devices } from '../demo/devices';

const SERIES = {
  heart_rate: ['heart_rate', 'value1', 'bpm'],
  steps: ['steps', 'value1', 'count'],
  weight: ['weight', 'value1', 'kg'],
  blood_glucose: ['glucose', 'value1', 'mg_dl'],
  oxygen_saturation: ['spo2', 'value1', 'percent'],
  body_temperature: ['temperature', 'value1', 'celsius'],
  blood_pressure_systolic: ['bp', 'value1', 'mmHg'],
  blood_pressure_diastolic: ['bp', 'value2', 'mmHg'],
} as const;
export type SeriesName = keyof typeof SERIES;

const offsetText = (offset: number) =>
  (offset < 0 ? '-' : '+') + timeOfMinute(Math.abs(offset) / MINUTE);

/** The devices' samples in the gateway's own shapes, oldest first. Their steps are hourly already. */
export function gatewaySeries(devices: Devices, zone: Zone, provider: string) {
  const source = { provider };

  const samples = (names: SeriesName[], span: Span) =>
    names
      .flatMap(name => {
        const [type, field, unit] = SERIES[name];
        return devices(type, span).map(({ takenAt, [field]: value }) => ({
          timestamp: takenAt.replace('.000', ''),
          zone_offset: offsetText(zone(Date.parse(takenAt))),
          type: name,
          value,
          unit,
          source,
        }));
      })
      .sort((a, b) => Date.parse(a.timestamp) - Date.parse(b.timestamp));

  return {
    samples,

    dailyTotals(names: SeriesName[], { from, to }: Span) {
      const all = samples(names, spanOfDates(localDateOf(from, zone), localDateOf(to, zone), zone));
      const days = groupBy(all, ({ timestamp }) => localDateOf(Date.parse(timestamp), zone));
      return [...days].map(([date, day]) => ({
        ...day[0],
        timestamp: toIso(instantOf(date, '00:00', zone)),
        value: day.reduce((sum, { value }) => sum + (value ?? 0), 0),
      }));
    },

    sleep: (span: Span) =>
      devices('sleep', span).map(({ takenAt, value1, spanMinutes }) => ({
        id: derivedId(provider, takenAt),
        start_time: toIso(Date.parse(takenAt) - (spanMinutes ?? value1) * MINUTE),
        end_time: takenAt,
        duration_seconds: (spanMinutes ?? value1) * 60,
        sleep_duration_seconds: spanMinutes ? value1 * 60 : null,
        is_nap: !spanMinutes,
        is_final: true,
        source,
      })),
  };
}

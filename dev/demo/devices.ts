import {
  datesBetween,
  HOUR,
  localDateOf,
  toIso,
  type Reading,
  type Span,
  type Zone,
} from '@daykeel/domain';
import { dayOfReadings } from './day-of-readings';
import { DEMO_LOGINS } from './logins';
import { WELL_EQUIPPED } from './persona';

/** What a device measured. Health Connect and the wearable gateway each pass it on in their way. */
export type Measured = Pick<
  Reading,
  'type' | 'takenAt' | 'value1' | 'value2' | 'spanMinutes' | 'sensor'
>;
export type Devices = (type: Reading['type'], span: Span) => Measured[];

/** Keeps the connected cuff and scale apart from the readings that the demo patient types. */
const AFTER_TYPED = 5 * HOUR;

/** The demo patient's watch and glucose sensor, with a cuff and a scale that she uses at midday. */
export function demoDevices(zone: Zone): Devices {
  const subject = { persona: WELL_EQUIPPED, patientId: '', zone, seed: DEMO_LOGINS.patient.email };
  const days = new Map<string, Measured[]>();

  function measuredOn(date: string): Measured[] {
    const readings = dayOfReadings(subject, date);
    const atMidday = ['bp', 'weight']
      .flatMap(type => readings.find(reading => reading.type === type) ?? [])
      .map(reading => ({ ...reading, takenAt: toIso(Date.parse(reading.takenAt) + AFTER_TYPED) }));
    const day = [...readings.filter(({ source }) => source !== 'manual'), ...atMidday];
    days.set(date, day);
    return day;
  }

  return (type, { from, to }) => {
    if (from >= to) return [];
    const [first, end] = [toIso(from), toIso(to)];
    return datesBetween(localDateOf(from, zone), localDateOf(to, zone))
      .flatMap(date => days.get(date) ?? measuredOn(date))
      .filter(sample => sample.type === type && sample.takenAt >= first && sample.takenAt < end);
  };
}

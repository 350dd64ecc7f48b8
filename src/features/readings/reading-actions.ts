import {
  completeReadingTask,
  newId,
  taskForReading,
  type Draft,
  type Edit,
  type EnteredReadings,
  type Reading,
} from '@daykeel/domain';
import type { Clock } from '../../platform/clock';
import type { Photo } from '../../platform/photo-picker';
import { createDoseActions, type Undo } from '../../services/doses/dose-actions';
import { doseSourceOf } from '../../services/doses/dose-source';
import type { Account } from '../../services/session/session';
import { pulseTakenWith } from './reading-lookup';

const saving = (record: Draft<'reading'>): Edit => ({ entity: 'reading', record });
const removing = (record: Draft<'reading'>): Edit => ({ entity: 'reading', record, remove: true });

/**
 * Adds, changes and deletes readings; each saves at once or throws. A blood pressure and the pulse
 * typed with it are two records that stay together.
 */
export function createReadingActions(
  { records, photos }: Pick<Account, 'records' | 'photos'>,
  clock: Pick<Clock, 'now'>,
) {
  function withPulse(reading: Reading): Reading[] {
    const pulse = pulseTakenWith(records, reading);
    return pulse ? [reading, pulse] : [reading];
  }

  return {
    add(entered: EnteredReadings, photo?: Photo): Undo {
      const origin = photo
        ? ({ source: 'photo', photoUri: photos.add(photo) } as const)
        : ({ source: 'manual' } as const);
      const readings = entered.map(reading => ({ id: newId(), ...origin, ...reading }));
      const [source, now] = [doseSourceOf(records), clock.now()];
      const tasks = readings.flatMap(reading => taskForReading(source, reading, now) ?? []);
      records.apply([
        ...readings.map(saving),
        ...readings.flatMap(reading => completeReadingTask(source, reading, now)),
      ]);
      return () => {
        records.apply(readings.map(removing));
        createDoseActions(records, clock).undo(tasks);
      };
    },

    change(original: Reading, entered: EnteredReadings): Undo {
      const before = withPulse(original);
      const after = entered.map((reading, index) => ({
        ...(before[index] ?? { id: newId(), source: original.source }),
        ...reading,
      }));
      const replace = (old: Draft<'reading'>[], next: Draft<'reading'>[]) =>
        records.apply([...next.map(saving), ...old.slice(next.length).map(removing)]);
      replace(before, after);
      return () => replace(after, before);
    },

    remove(reading: Reading): Undo {
      const readings = withPulse(reading);
      records.apply(readings.map(removing));
      return () => records.apply(readings.map(saving));
    },
  };
}

import { instantOf, localDateOf, namedZone, shiftDays, type Instant } from '@daykeel/domain';
import { upload, type Client } from './enrol';
import { historyOf, treatmentOf } from './history';
import type { Persona } from './persona';

export interface HistoryOptions {
  persona: Persona;
  days: number;
  now: Instant;
  timeZone: string;
  seed: string;
  /** When this patient was first and last seeded. Only what has happened since is added. */
  earlier?: { first: Instant; last: Instant };
}

/** Gives a patient the persona's treatment and `days` of history up to `now`. */
export async function seedHistory(
  patient: Client,
  { persona, days, now, timeZone, seed, earlier }: HistoryOptions,
) {
  const zone = namedZone(timeZone);
  const subject = { persona, patientId: patient.user.id, zone, seed };
  const firstDate = shiftDays(localDateOf(earlier?.first ?? now, zone), -days);
  const { changes, source } = treatmentOf(subject, firstDate, days);

  function* everything() {
    if (!earlier) yield changes;
    yield* historyOf(subject, source, earlier?.last ?? instantOf(firstDate, '00:00', zone), now);
  }
  await upload(patient, timeZone, everything());
}

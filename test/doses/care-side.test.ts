import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesBetween, DAY, dosesIn, occurrenceOf, toIso } from '@daykeel/domain';
import { linkedPair } from '../support/care-team';
import { useTestServer } from '../support/server';
import { syncDevice } from '../support/sync-device';
import { at, NEW_YORK, newPatient, type Patient } from './patient';

const server = useTestServer();

function takeDaily(patient: Patient, last: string) {
  for (const date of datesBetween('2027-01-04', last)) {
    patient.goTo(`${date} 08:05`);
    patient.take([patient.doses()[0]]);
  }
}

const HISTORIES: Record<string, (patient: Patient) => void> = {
  'ten days taken and thirty unopened': patient => {
    patient.add(at('08:00'));
    takeDaily(patient, '2027-01-13');
    patient.goTo('2027-02-12 12:00');
  },
  'a deleted medicine': patient => {
    const id = patient.add(at('08:00'));
    takeDaily(patient, '2027-01-06');
    patient.goTo('2027-01-07 12:00');
    patient.deleteMedicine(patient.medicine(id));
    patient.goTo('2027-01-12 12:00');
  },
  'moved times, an undone Take and a late record': patient => {
    const id = patient.add(at('08:00', '20:00'));
    takeDaily(patient, '2027-01-10');
    patient.goTo('19:00');
    patient.edit(id, at('09:00', '18:00'));
    patient.undo(patient.doses('2027-01-08'));
    patient.takeAt(patient.doses('2027-01-09')[1], patient.instant('2027-01-09 21:00'));
  },
  'a flight with an interval, home time and an as-needed dose': patient => {
    patient.add(at('08:00', '20:00'));
    patient.add({ ...at('09:00'), everyHours: 8 }, { name: 'Gabapentin' });
    patient.add({ ...at('22:00'), homeZone: patient.time.zone }, { name: 'Estradiol' });
    const inhaler = patient.add(at(), { name: 'Salbutamol' });
    takeDaily(patient, '2027-01-06');
    patient.goTo('23:00');
    patient.landIn(NEW_YORK);
    patient.takeAsNeeded(patient.medicine(inhaler), patient.schedule(inhaler));
    patient.goTo('2027-01-08 09:00');
  },
};

for (const [name, live] of Object.entries(HISTORIES)) {
  test(`the care team sees the same doses as the phone after ${name}`, async () => {
    const phone = newPatient();
    const from = phone.time.now;
    live(phone);
    const span = { from, to: phone.time.now + 2 * DAY };
    server.clock.set(phone.time.now);
    const { patient, member } = await linkedPair(server);
    await syncDevice(patient, phone.time.zone).store([
      ...['zone_change', 'medicine', 'schedule'].flatMap(entity =>
        phone.records.list(entity).map(record => ({ entity, record })),
      ),
      ...phone.records.occurrences(span).map(record => ({ entity: 'occurrence', record })),
    ]);

    const { body } = await member.get(
      `/patients/${patient.id}/occurrences?from=${toIso(span.from)}&to=${toIso(span.to - 1)}`,
    );
    const facts = ({ id, scheduledAt, status, actedAt, lateRecorded }) => [
      id,
      scheduledAt,
      status,
      actedAt,
      lateRecorded,
    ];
    assert.deepEqual(
      body.items.map(facts),
      dosesIn(phone.source(), span, phone.time.now).map(occurrenceOf).map(facts),
    );
  });
}

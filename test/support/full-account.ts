import { newId } from '@daykeel/domain';
import sharp from 'sharp';
import { importFile } from '../transfer/requests';
import { aNote, link } from './care-team';
import { aMedicine, aReading, aSchedule, aTakenDose } from './changes';
import type { TestServer } from './server';
import { syncDevice } from './sync-device';

export const plainImage = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

/** A patient and their doctor, who have used each part of the server once. */
export async function fullAccount(server: TestServer, password?: string) {
  const patient = await server.signUp({ displayName: `Maria ${newId()}`, password });
  const doctor = await server.signUp({ role: 'doctor', displayName: `Amara ${newId()}`, password });
  const [now, photoId, phone] = [server.clock.now(), newId(), syncDevice(patient)];
  const photoPath = `/patients/${patient.id}/photos/${photoId}`;

  const medicine = aMedicine(now, { photoUri: `photo:${photoId}` });
  const schedule = aSchedule(now, { medicineId: medicine.record.id });
  const dose = aTakenDose(now, { scheduleId: schedule.record.id });
  const fromFastClock = aReading(now, { value1: 150, updatedAt: '2099-01-01T00:00:00Z' });
  await phone.store([medicine, schedule, dose, fromFastClock]);
  await patient.put(photoPath, await plainImage(8, 8).jpeg().toBuffer(), 'image/jpeg');

  await importFile(patient, 'Date,Pulse\n2020-01-01,64');

  await link(patient, doctor);
  await doctor.post('/notes', aNote(patient));
  await doctor.put(`/patients/${patient.id}/ranges/glucose`, { low: 80, high: 140 });
  await doctor.get('/roster');
  await patient.post('/links/code');
  await phone.pull();
  return { patient, doctor, phone, photoPath };
}

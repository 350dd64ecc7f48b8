import { EVERY_WEEKDAY, namedZone, saveMedicine, saveTask, toIso } from '@daykeel/domain';
import { PHONE_ZONE, type Phone, type PhoneOptions } from '../../../dev/driver/phone';
import { apiClient } from '../../support/api';
import { syncDevice } from '../../support/sync-device';
import { at, TODAY, type World } from './fixtures';

const NOTHING_YET = {
  medicines: [],
  schedules: [],
  zone: namedZone(PHONE_ZONE),
  answers: () => [],
};

export const METFORMIN = { name: 'Metformin', strength: '500 mg', times: ['08:00', '20:00'] };
export const RAMIPRIL = { name: 'Ramipril', strength: '5 mg', times: ['08:00'] };
export const IBUPROFEN = { name: 'Ibuprofen', strength: '400 mg', times: [] };

function changesFor({ times, since = TODAY, ...details }) {
  const timing = {
    times: times.map(time => ({ time })),
    weekdays: EVERY_WEEKDAY,
    startDate: since,
  };
  const savedAt = at('00:00', since);
  const edits = details.subjectType
    ? saveTask(NOTHING_YET, { ...details, timing }, savedAt)
    : saveMedicine(NOTHING_YET, { doseAmount: 1, doseUnit: 'tablet', ...details, timing }, savedAt);
  return edits.map(({ entity, record }) => ({
    entity,
    record: { ...record, updatedAt: toIso(savedAt) },
  }));
}

/** Gives a patient medicines and tasks, set up at the start of today or of their `since` date. */
export const prescribe = (patient, treatment) =>
  syncDevice(patient, PHONE_ZONE).store(treatment.flatMap(changesFor));

/** The phone of a new patient with that treatment, at a time of today. */
export async function phoneWith(world: World, time: string, treatment, options?: PhoneOptions) {
  await world.setTime(time);
  const patient = await world.server.signUp();
  await prescribe(patient, treatment);
  return { ...(await world.phone(patient, options)), patient };
}

export const pressing =
  (...buttons: (string | RegExp)[]) =>
  async (phone: Phone) => {
    for (const name of buttons) await phone.button(name).click();
  };

/** A tour stop for a new patient with that treatment. */
export const treatedStop = (name: string, treatment, go) => ({
  name,
  as: 'freshPatient',
  async go(phone: Phone, { server }: World) {
    const token = await phone.page.evaluate(() => daykeel.services.session.state.getState().token);
    await prescribe(apiClient(server.url, token), treatment);
    await phone.sync();
    await go(phone);
  },
});

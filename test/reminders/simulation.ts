import {
  DAY,
  dosesIn,
  dosesOfTarget,
  HOUR,
  MINUTE,
  namedZone,
  SECOND,
  timeOfMinute,
} from '@daykeel/domain';
import { isRestricted } from '../../dev/app/stand-ins/notifee/firing-times';
import { dice } from '../../dev/demo/dice';
import { targetOf } from '../../src/platform/native/notifee/notifications';
import { at, newPatient } from '../doses/patient';
import { newPhone } from './phone';
import { FLIGHTS, isUnopened, lacksExactAlarms, MEDICINES, savesBattery } from './year';

/**
 * Lives through a year and checks every notification against the doses. Whatever is not one reminder
 * on time is counted under the platform limit in force then, or as unexplained.
 */
export async function simulateYear(os: 'android' | 'ios', seed: number) {
  const { between } = dice('reminders', seed);
  const random = () => between(0, 1);
  const phone = newPhone(os, newPatient('2027-01-01 03:00'));
  const { patient, system } = phone;
  const { now } = patient.clock;
  const start = now();
  const counts: Record<string, number> = {};
  const count = (what: string) => void (counts[what] = (counts[what] ?? 0) + 1);
  /** The limit that was in force at each dose's first reminder. */
  const reminded = new Map<string, string>();
  const [snoozed, offered] = [new Set<string>(), new Map()];
  const swallowed: string[] = [];
  const openDoses = (from: number, to: number) =>
    dosesIn(patient.source(), { from, to }, now()).filter(
      dose => dose.status === 'pending' && !dose.optional,
    );
  let askedToReopen = false;
  patient.records.subscribe(changed => {
    if (!changed.has('zone_change')) return;
    const landing = dosesIn(patient.source(), { from: now(), to: now() + HOUR }, now());
    for (const dose of landing) if (dose.optional) offered.set(dose.key, dose);
  });

  function limitInForce(moment: number) {
    const state = system.state.getState();
    if (patient.records.zone()(now()) !== namedZone(patient.time.zone)(now()))
      return 'zone changed while asleep';
    if (askedToReopen) return 'after asking to open the app';
    if (!state.exactAlarms) return 'no exact alarms';
    return isRestricted(state, moment) ? 'one alarm a day' : 'unexplained';
  }

  async function open(action?: () => unknown) {
    await phone.use(action);
    askedToReopen = false;
  }

  /** The open doses that a notification stood for. */
  function audit({ notification }, limit: string) {
    askedToReopen ||= notification.id === 'reopen';
    const target = targetOf(notification);
    if (!target) return [];
    const doses = dosesOfTarget(patient.source(), target, now(), namedZone(patient.time.zone));
    const keys = doses.filter(dose => !dose.answer).map(({ key }) => key);
    if (keys.length === 0) count(`needless: ${limit}`);
    const again = keys.find(key => reminded.has(key) && !snoozed.delete(key));
    if (again) count(`doubled: ${limit === 'unexplained' ? reminded.get(again) : limit}`);
    keys.forEach(key => reminded.set(key, limit));
    return keys;
  }

  async function react(entry, keys: string[]) {
    const roll = random();
    if (roll < 0.7) {
      swallowed.push(...keys);
      await phone.press(entry.buttons[0].title, entry);
      if (roll < 0.02) await phone.press(entry.buttons[0].title, entry);
    } else if (roll < 0.75) {
      keys.forEach(key => snoozed.add(key));
      await phone.press('Snooze', entry);
    } else if (roll < 0.8) {
      await phone.press('Skip', entry);
    }
  }

  async function liveUntil(end: number, attentive: boolean) {
    while (now() < end) {
      const coming = openDoses(now() + 1, end + 1);
      const step = Math.max(now(), Math.min(coming[0]?.dueAt ?? end, system.nextFiringTime()));
      const due = coming.filter(dose => dose.dueAt === step);
      const limit = limitInForce(step);
      for (const entry of await phone.waitUntil(step + SECOND)) {
        const keys = audit(entry, limit);
        if (attentive && keys.length > 0) await react(entry, keys);
      }
      if (due.length > 0)
        count(due.every(({ key }) => reminded.has(key)) ? 'on time' : `not on time: ${limit}`);
    }
  }

  function takeEarly() {
    const doses = openDoses(now(), now() + 2 * HOUR).slice(0, random() < 0.5 ? 1 : undefined);
    swallowed.push(...doses.map(({ key }) => key));
    patient.take(doses);
  }

  function moveEveningDose() {
    const { id } = patient.source().medicines.find(({ name }) => name === 'Ramipril');
    patient.edit(id, at('08:00', timeOfMinute(17 * 60 + 30 * Math.floor(random() * 11))));
  }

  await open(() =>
    Object.entries(MEDICINES).forEach(([name, timing]) => patient.add(timing, { name })),
  );

  for (let day = 0; day < 365; day++) {
    const attentive = !isUnopened(day);
    system.state.setState({ batteryOptimized: os === 'android' && savesBattery(day) });
    await liveUntil(
      start + day * DAY + (4 + Math.floor(random() * 15)) * HOUR + 17 * MINUTE,
      attentive,
    );
    const roll = random();
    if (FLIGHTS[day]) {
      patient.time.zone = FLIGHTS[day];
      system.clockWasSet();
    } else if (os === 'android' && lacksExactAlarms(day) !== lacksExactAlarms(day - 1)) {
      system.setExactAlarms(!lacksExactAlarms(day));
      await open();
    } else if (roll < 0.05) {
      system.reboot();
      if (attentive) await phone.restart();
    } else if (attentive) {
      await open(roll < 0.12 ? moveEveningDose : takeEarly);
    }
    await liveUntil(start + (day + 1) * DAY + 13 * MINUTE, attentive);
  }

  const doses = dosesIn(patient.source(), { from: start, to: now() + DAY }, now());
  counts['optional after a flight east'] = offered.size;
  return { counts, doses: [...doses, ...offered.values()], swallowed };
}

import { MINUTE, newId, toIso } from '@daykeel/domain';
import { createPhone, type PhoneOptions } from '../support/phone';

export const NOON = Date.parse('2026-03-10T12:00:00Z');
export const EVER = { from: 0, to: Infinity };

export const medicine = (fields = {}) =>
  ({
    entity: 'medicine',
    record: {
      id: newId(),
      name: 'Metformin',
      strength: '500 mg',
      doseAmount: 1,
      doseUnit: 'tablet',
      active: true,
      ...fields,
    },
  }) as const;

export const dose = (at: number, fields = {}) =>
  ({
    entity: 'occurrence',
    record: {
      id: newId(),
      scheduleId: newId(),
      scheduledAt: toIso(at),
      status: 'taken',
      actedAt: toIso(at),
      lateRecorded: false,
      ...fields,
    },
  }) as const;

export const weight = (at: number, fields = {}) =>
  ({
    entity: 'reading',
    record: {
      id: newId(),
      type: 'weight',
      value1: 80.5,
      unit: 'kg',
      takenAt: toIso(at),
      source: 'manual',
      ...fields,
    },
  }) as const;

export const heartRate = (at: number, fields = {}) =>
  ({
    type: 'heart_rate',
    value1: 70,
    unit: 'bpm',
    takenAt: toIso(at),
    source: 'health_connect',
    externalId: `hc:heart_rate:${toIso(at)}`,
    ...fields,
  }) as const;

/** A sample every five minutes up to `NOON`. */
export const heartRates = (count: number) =>
  Array.from({ length: count }, (_, i) =>
    heartRate(NOON - i * 5 * MINUTE, { value1: 50 + (i % 90) }),
  );

export const changed = (edit, fields) => ({ ...edit, record: { ...edit.record, ...fields } });

export const someone = () =>
  ({
    token: newId(),
    user: {
      id: newId(),
      role: 'patient',
      displayName: 'Maria Lopez',
      email: 'maria@example.com',
      language: 'en',
      glucoseUnit: 'mg/dL',
      weightUnit: 'kg',
      temperatureUnit: '°C',
      hasPassword: false,
      createdAt: toIso(NOON),
    },
  }) as const;

/** A signed-in phone with no server. */
export async function offlinePhone(options?: PhoneOptions) {
  const phone = createPhone(options);
  await phone.signIn(someone());
  return phone;
}

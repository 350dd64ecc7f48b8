import { HEALTH_TYPES } from '@daykeel/domain';
import { createStore } from 'zustand';
import { recordsOf } from '../../dev/app/stand-ins/health-connect/records';
import { createHealthSystem, newHealthState } from '../../dev/app/stand-ins/health-connect/system';
import { DEMO_PHONE_MODEL } from '../../dev/demo/watch-ids';
import { healthConnectionOf } from '../../src/features/connections/health/health-connection';
import { startHealthImport } from '../../src/features/connections/start';
import { healthSyncOn } from '../../src/platform/native/health-connect/adapter';
import { signedInPhone } from '../store/phones';
import type { TestServer } from '../support/server';
import { ALWAYS } from './samples';

/** A signed-in phone whose real Health Connect adapter runs on the stand-in library. */
export async function healthPhone(
  server: TestServer,
  { person = undefined, devices = () => [], phoneModel = DEMO_PHONE_MODEL } = {},
) {
  const phone = await signedInPhone(server, person);
  const android = {
    foreground: true,
    reads: [] as string[],
    asked: [] as string[],
    refuses: [] as string[],
    settingsOpened: 0,
    beforeRead: (_call: string): unknown => undefined,
  };
  const system = createHealthSystem({
    state: createStore(newHealthState),
    now: server.clock.now,
    devices,
    inForeground: () => android.foreground,
    async ask(permissions) {
      android.asked.push(...permissions);
      return permissions.filter(name => !android.refuses.includes(name));
    },
    openSettings: () => void android.settingsOpened++,
    onRead(call, recordType) {
      android.reads.push(`${call} ${recordType}`);
      return android.beforeRead(call);
    },
  });

  function start() {
    const { clock, device } = phone.app.ports;
    const ports = {
      ...phone.app.ports,
      device: { ...device, isForeground: () => android.foreground },
      health: healthSyncOn({ library: system.library, clock, phoneModel }),
    };
    startHealthImport({ ports, session: phone.app.session });
    return healthConnectionOf(ports, phone.account);
  }

  const own = {
    phone,
    android,
    system,
    health: start(),
    /** Resolves to the refused types, once the first sync is over. */
    async connect(types: readonly string[] = HEALTH_TYPES) {
      for (const type of HEALTH_TYPES) await own.health.switchType(type, types.includes(type));
      const refused = await own.health.connect();
      await own.health.sync();
      return refused;
    },
    async reopen() {
      await phone.restart();
      own.health = start();
    },
    /** Has the watch's app write these samples, and returns its records. */
    write(...samples) {
      const records = recordsOf(samples);
      system.records.put(records);
      return records;
    },
    series: type => phone.account.records.series(type, ALWAYS),
    values: type => own.series(type).values,
    readings: type => phone.account.records.readings(type, ALWAYS),
    status: () =>
      phone.account.records.list('connection').find(({ provider }) => provider === 'health_connect')
        ?.status,
  };
  return own;
}

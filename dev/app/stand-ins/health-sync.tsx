import { namedZone } from '@daykeel/domain';
import { createStore, useStore } from 'zustand';
import { persist } from 'zustand/middleware';
import type { HealthSync } from '../../../src/platform/health-sync';
import { healthSyncOn, noHealthSync } from '../../../src/platform/native/health-connect/adapter';
import { demoDevices } from '../../demo/devices';
import { DEMO_PHONE_MODEL } from '../../demo/watch-ids';
import { OPEN_SETTINGS } from './device';
import { HealthControls } from './health-connect/HealthControls';
import { PermissionDialog, type Question } from './health-connect/PermissionDialog';
import { createHealthSystem, newHealthState, type HealthSystem } from './health-connect/system';
import { returnFromSettings } from './return-from-settings';
import type { PhoneParts, StandIn } from './stand-in';

/** The app's real Health Connect adapter, on a library that serves the demo patient's devices. */
export function createHealthStandIn({
  name,
  clock,
  switches,
}: PhoneParts): StandIn<HealthSync> & { system: HealthSystem } {
  const question = createStore<Question | null>(() => null);
  const system = createHealthSystem({
    state: createStore(persist(newHealthState, { name: `${name}/health-connect` })),
    now: clock.now,
    devices: demoDevices(namedZone(clock.timeZone())),
    inForeground: () => switches.getState().foreground,
    ask: permissions =>
      new Promise<string[]>(answer => question.setState({ permissions, answer }, true)).finally(
        () => question.setState(null, true),
      ),
    openSettings: () => void dispatchEvent(new Event(OPEN_SETTINGS)),
    // A native answer arrives in a task of its own.
    onRead: () => new Promise(resume => setTimeout(resume)),
  });
  if (switches.getState().os === 'ios') return { port: noHealthSync, system };

  system.state.subscribe((now, before) => {
    const lostAccess = now.granted.length < before.granted.length;
    if (lostAccess || now.availability !== before.availability) returnFromSettings(switches);
  });

  function Overlay() {
    const asked = useStore(question);
    return asked && <PermissionDialog {...asked} />;
  }

  return {
    port: healthSyncOn({ library: system.library, clock, phoneModel: DEMO_PHONE_MODEL }),
    system,
    Overlay,
    Controls: () => <HealthControls system={system} />,
  };
}

import { createNativePushGateway } from '../../src/platform/native/push-gateway';
import type { Ports } from '../../src/platform/ports';
import { claimPhoneName } from './phone-name';
import { createBackgroundStandIn } from './stand-ins/background-work';
import { createCameraStandIn } from './stand-ins/camera';
import { createSharedClock } from './stand-ins/clock';
import { createConnectivity } from './stand-ins/connectivity';
import { dateTimePicker } from './stand-ins/date-time-picker';
import { createDeviceStandIn } from './stand-ins/device';
import { files } from './stand-ins/files';
import { createHealthStandIn } from './stand-ins/health-sync';
import { createPhotoPicker } from './stand-ins/photo-picker';
import { createReminderStandIn } from './stand-ins/reminders';
import type { PhoneParts } from './stand-ins/stand-in';
import { createSecrets, openStorage } from './stand-ins/storage';
import { createSwitches } from './switches';

/** A phone made of browser parts. Each open tab is a different one, with its own storage. */
export async function createBrowserPhone() {
  const name = await claimPhoneName();
  const switches = createSwitches(name);
  const line = crypto.randomUUID();
  const [clock, connectivity, storage] = await Promise.all([
    createSharedClock(switches),
    createConnectivity(line, switches),
    openStorage(name, switches),
  ]);
  const parts: PhoneParts = { name, switches, clock, serverUrl: `${location.origin}/api/${line}` };
  const standIns = {
    device: createDeviceStandIn(parts),
    reminders: createReminderStandIn(parts),
    health: createHealthStandIn(parts),
    camera: createCameraStandIn(parts),
    background: createBackgroundStandIn(),
  };
  const ports: Ports = {
    serverUrl: parts.serverUrl,
    background: standIns.background.port,
    camera: standIns.camera.port,
    clock,
    connectivity,
    dateTimePicker,
    device: standIns.device.port,
    files,
    health: standIns.health.port,
    photoPicker: createPhotoPicker(switches),
    push: createNativePushGateway(parts.serverUrl),
    reminders: standIns.reminders.port,
    secrets: createSecrets(name, switches),
    storage,
  };
  return { ...parts, clock, ports, standIns, storage };
}
export type BrowserPhone = Awaited<ReturnType<typeof createBrowserPhone>>;

import type { BackgroundWork } from './background-work';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { DateTimePicker } from './date-time-picker';
import type { Device } from './device';
import type { Files } from './files';
import type { HealthSync } from './health-sync';
import type { PhotoPicker } from './photo-picker';
import type { PushGateway } from './push-gateway';
import type { Reminders } from './reminders';
import type { KeyValueStorage, SecureStorage } from './storage';

/** The app's outside world. The entry point builds it and hands it to `createApp`. */
export interface Ports {
  /** The server's address, without a trailing slash. */
  serverUrl: string;
  background: BackgroundWork;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  dateTimePicker: DateTimePicker;
  device: Device;
  files: Files;
  health: HealthSync;
  photoPicker: PhotoPicker;
  push: PushGateway;
  reminders: Reminders;
  secrets: SecureStorage;
  storage: KeyValueStorage;
}

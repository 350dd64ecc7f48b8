import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { Ports } from '../ports';
import { createBackgroundWork } from './background-work';
import { camera } from './camera';
import { clock } from './clock';
import { createConnectivity } from './connectivity';
import { dateTimePicker } from './date-time-picker';
import { device } from './device';
import { files } from './files';
import { createNativeHealthSync } from './health-sync';
import { keychain } from './keychain';
import { createMmkvStorage } from './mmkv-storage';
import { photoPicker } from './photo-picker';
import { createNativePushGateway } from './push-gateway';
import { createNativeReminders } from './reminders';

export const createNativePorts = (serverUrl: string): Ports => ({
  serverUrl,
  background: createBackgroundWork(),
  camera,
  clock,
  connectivity: createConnectivity(),
  dateTimePicker,
  device,
  files,
  health: createNativeHealthSync(),
  photoPicker,
  push: createNativePushGateway(serverUrl),
  reminders: createNativeReminders(),
  secrets: keychain,
  storage: createMmkvStorage({ createMMKV, deleteMMKV }),
});

import { Platform } from 'react-native';
import type { HealthSync } from '../health-sync';
import { clock } from './clock';
import { device } from './device';
import { healthSyncOn, noHealthSync } from './health-connect/adapter';
import type { HealthConnectLibrary } from './health-connect/library';

export function createNativeHealthSync(): HealthSync {
  if (Platform.OS !== 'android') return noHealthSync;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it can demand a native module that iOS does not have.
  const library: HealthConnectLibrary = require('react-native-health-connect');
  return healthSyncOn({ library, clock, phoneModel: device.name });
}

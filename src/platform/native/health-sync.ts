import type { HealthSync } from '../health-sync';

export function createNativeHealthSync(): HealthSync {
  return {};
}

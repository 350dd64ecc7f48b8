export type HealthSync = object;

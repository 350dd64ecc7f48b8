import type { Settings } from '../settings';

export type WearableGateway = object;

export const createWearableGateway = (_settings: Settings): WearableGateway | null => null;

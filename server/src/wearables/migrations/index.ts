import { Wearables1790000000160 } from './1790000000160-wearables';

export const wearablesMigrations = [Wearables1790000000160];

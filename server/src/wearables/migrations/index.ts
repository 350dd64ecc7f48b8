export const wearablesMigrations = [];

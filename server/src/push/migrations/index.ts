export const pushMigrations = [];

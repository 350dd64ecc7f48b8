export const rosterMigrations = [];

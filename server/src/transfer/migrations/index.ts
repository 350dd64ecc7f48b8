export const transferMigrations = [];

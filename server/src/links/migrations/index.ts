export const linksMigrations = [];

export const drugsMigrations = [];

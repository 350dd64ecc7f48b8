export const notesMigrations = [];

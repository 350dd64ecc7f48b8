import { Imports1790000000170 } from './1790000000170-imports';

export const transferMigrations = [Imports1790000000170];

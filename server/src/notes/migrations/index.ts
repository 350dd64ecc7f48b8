import { Notes1790000000120 } from './1790000000120-notes';

export const notesMigrations = [Notes1790000000120];

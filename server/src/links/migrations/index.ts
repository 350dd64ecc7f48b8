import { CareLinks1790000000110 } from './1790000000110-care-links';

export const linksMigrations = [CareLinks1790000000110];

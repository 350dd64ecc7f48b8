import { DrugRelease1790000000150 } from './1790000000150-drug-release';

export const drugsMigrations = [DrugRelease1790000000150];

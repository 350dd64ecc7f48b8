import { TriageDigests1790000000140 } from './1790000000140-triage-digests';

export const rosterMigrations = [TriageDigests1790000000140];

import type { ScreenTable } from '../../navigation/screen-types';

export type RosterRoutes = { PatientDetail: { patientId: string } };

export const rosterScreens: ScreenTable<RosterRoutes> = {};

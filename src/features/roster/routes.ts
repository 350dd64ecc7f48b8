import type { ReadingType, RosterStatus, SafeRange } from '@daykeel/domain';
import type { ScreenTable } from '../../navigation/screen-types';
import { LinkPatientScreen } from './screens/LinkPatientScreen';
import { PatientDetailScreen } from './screens/PatientDetailScreen';
import { RangeEditorScreen } from './screens/RangeEditorScreen';
import { ScanCodeScreen } from './screens/ScanCodeScreen';

export type RosterRoutes = {
  LinkPatient: { code?: string } | undefined;
  ScanCode: undefined;
  /** With `only`, reviewing stays within that group. */
  PatientDetail: { patientId: string; only?: RosterStatus | null };
  RangeEditor: { patientId: string; patientName: string; type: ReadingType; range?: SafeRange };
};

export const rosterScreens: ScreenTable<RosterRoutes> = {
  LinkPatient: LinkPatientScreen,
  ScanCode: ScanCodeScreen,
  PatientDetail: PatientDetailScreen,
  RangeEditor: RangeEditorScreen,
};

import type { ReadingType, SafeRange } from '@daykeel/domain';
import type { ScreenTable } from '../../navigation/screen-types';
import { LinkPatientScreen } from './screens/LinkPatientScreen';
import { PatientDetailScreen } from './screens/PatientDetailScreen';
import { RangeEditorScreen } from './screens/RangeEditorScreen';
import { ScanCodeScreen } from './screens/ScanCodeScreen';

export type RosterRoutes = {
  LinkPatient: { code?: string } | undefined;
  ScanCode: undefined;
  PatientDetail: { patientId: string };
  RangeEditor: { patientId: string; patientName: string; type: ReadingType; range?: SafeRange };
};

export const rosterScreens: ScreenTable<RosterRoutes> = {
  LinkPatient: LinkPatientScreen,
  ScanCode: ScanCodeScreen,
  PatientDetail: PatientDetailScreen,
  RangeEditor: RangeEditorScreen,
};

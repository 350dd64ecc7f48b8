import type { ScreenTable } from '../../navigation/screen-types';
import { ExportDataScreen } from './screens/ExportDataScreen';
import { ImportFileScreen } from './screens/ImportFileScreen';

export type TransferRoutes = { ImportFile: undefined; ExportData: undefined };

export const transferScreens: ScreenTable<TransferRoutes> = {
  ImportFile: ImportFileScreen,
  ExportData: ExportDataScreen,
};

import type { ScreenTable } from '../../navigation/screen-types';

export type TransferRoutes = { ImportFile: undefined; ExportData: undefined };

export const transferScreens: ScreenTable<TransferRoutes> = {};

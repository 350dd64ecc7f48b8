import type { ReadingType } from '@daykeel/domain';
import type { ScreenTable } from '../../navigation/screen-types';

export type ScanRoutes = { ScanDevice: { type?: ReadingType } | undefined };

export const scanScreens: ScreenTable<ScanRoutes> = {};

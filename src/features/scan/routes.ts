import type { ReadingType, ScannedType } from '@daykeel/domain';
import type { ScreenTable } from '../../navigation/screen-types';
import type { Photo } from '../../platform/photo-picker';
import { ScanDeviceScreen } from './screens/ScanDeviceScreen';
import { ScanResultScreen } from './screens/ScanResultScreen';

export type ScanRoutes = {
  /** Opens on top of Log reading, to which it returns for typing. */
  ScanDevice: { type?: ReadingType } | undefined;
  ScanResult: { type: ScannedType; photo: Photo };
};

export const scanScreens: ScreenTable<ScanRoutes> = {
  ScanDevice: ScanDeviceScreen,
  ScanResult: ScanResultScreen,
};

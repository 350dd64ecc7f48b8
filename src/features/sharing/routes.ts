import type { ScreenTable } from '../../navigation/screen-types';
import { ShareCodeScreen } from './screens/ShareCodeScreen';

export type SharingRoutes = { ShareCode: undefined };

export const sharingScreens: ScreenTable<SharingRoutes> = { ShareCode: ShareCodeScreen };

import type { ScreenTable } from '../../navigation/screen-types';

export type SharingRoutes = { ShareCode: undefined };

export const sharingScreens: ScreenTable<SharingRoutes> = {};

import type { ScreenTable } from '../../navigation/screen-types';

export type SyncRoutes = { UnsentChanges: undefined };

export const syncScreens: ScreenTable<SyncRoutes> = {};

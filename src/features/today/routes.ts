import type { ScreenTable } from '../../navigation/screen-types';

export type TodayRoutes = { MissedItems: undefined };

export const todayScreens: ScreenTable<TodayRoutes> = {};

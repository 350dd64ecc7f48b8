import type { ScreenTable } from '../../navigation/screen-types';

export type ChartsRoutes = { Reports: undefined };

export const chartsScreens: ScreenTable<ChartsRoutes> = {};

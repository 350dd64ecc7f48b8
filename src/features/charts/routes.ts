import type { ScreenTable } from '../../navigation/screen-types';
import { ReportsScreen } from './screens/ReportsScreen';

export type ChartsRoutes = { Reports: undefined };

export const chartsScreens: ScreenTable<ChartsRoutes> = { Reports: ReportsScreen };

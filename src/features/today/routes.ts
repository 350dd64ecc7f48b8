import type { ScreenTable } from '../../navigation/screen-types';
import { MissedItemsScreen } from './screens/MissedItemsScreen';

export type TodayRoutes = { MissedItems: undefined };

export const todayScreens: ScreenTable<TodayRoutes> = { MissedItems: MissedItemsScreen };

import type { ScreenTable } from '../../navigation/screen-types';
import { UnsentChangesScreen } from './screens/UnsentChangesScreen';

export type SyncRoutes = { UnsentChanges: undefined };

export const syncScreens: ScreenTable<SyncRoutes> = { UnsentChanges: UnsentChangesScreen };

import type { ScreenTable } from '../../navigation/screen-types';

export type SettingsRoutes = { Settings: undefined };

export const settingsScreens: ScreenTable<SettingsRoutes> = {};

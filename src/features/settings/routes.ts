import type { ScreenTable } from '../../navigation/screen-types';

export type SettingsRoutes = { Settings: undefined; Privacy: undefined };

export const settingsScreens: ScreenTable<SettingsRoutes> = {};

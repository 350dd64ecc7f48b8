import type { ScreenTable } from '../../navigation/screen-types';

export type AuthRoutes = { Welcome: undefined };

export const authScreens: ScreenTable<AuthRoutes> = {};

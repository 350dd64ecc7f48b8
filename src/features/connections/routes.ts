import type { ScreenTable } from '../../navigation/screen-types';

export type ConnectionsRoutes = { Connections: { provider?: string; status?: string } | undefined };

export const connectionsScreens: ScreenTable<ConnectionsRoutes> = {};

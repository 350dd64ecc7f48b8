import type { ScreenTable } from '../../navigation/screen-types';
import { ConnectionsScreen } from './screens/ConnectionsScreen';

/** The params come with the link that brings the patient back from a maker's sign-in. */
export type ConnectionsRoutes = { Connections: { provider?: string; status?: string } | undefined };

export const connectionsScreens: ScreenTable<ConnectionsRoutes> = {
  Connections: ConnectionsScreen,
};

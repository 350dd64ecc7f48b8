import type { NavigatorScreenParams } from '@react-navigation/native';
import { authScreens, type AuthRoutes } from '../features/auth/routes';
import { chartsScreens, type ChartsRoutes } from '../features/charts/routes';
import { connectionsScreens, type ConnectionsRoutes } from '../features/connections/routes';
import { medicinesScreens, type MedicinesRoutes } from '../features/medicines/routes';
import { notesScreens, type NotesRoutes } from '../features/notes/routes';
import { readingsScreens, type ReadingsRoutes } from '../features/readings/routes';
import { remindersScreens, type RemindersRoutes } from '../features/reminders/routes';
import { rosterScreens, type RosterRoutes } from '../features/roster/routes';
import { scanScreens, type ScanRoutes } from '../features/scan/routes';
import { settingsScreens, type SettingsRoutes } from '../features/settings/routes';
import { sharingScreens, type SharingRoutes } from '../features/sharing/routes';
import { syncScreens, type SyncRoutes } from '../features/sync/routes';
import { todayScreens, type TodayRoutes } from '../features/today/routes';
import { transferScreens, type TransferRoutes } from '../features/transfer/routes';
import type { TabRoutes } from '../navigation/tab-routes';
import { HomeTabs } from './HomeTabs';

type AllRoutes = { Home: NavigatorScreenParams<TabRoutes> | undefined } & AuthRoutes &
  ChartsRoutes &
  ConnectionsRoutes &
  MedicinesRoutes &
  NotesRoutes &
  ReadingsRoutes &
  RemindersRoutes &
  RosterRoutes &
  ScanRoutes &
  SettingsRoutes &
  SharingRoutes &
  SyncRoutes &
  TodayRoutes &
  TransferRoutes;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- React Navigation learns the routes through this declaration. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AllRoutes {}
  }
}

/** The screens that each kind of person can reach. The first of each is where they start. */
export const SCREENS = {
  visitor: { ...authScreens, Privacy: settingsScreens.Privacy },
  patient: {
    Home: HomeTabs,
    ...chartsScreens,
    ...connectionsScreens,
    ...medicinesScreens,
    ...notesScreens,
    ...readingsScreens,
    ...remindersScreens,
    ...scanScreens,
    ...settingsScreens,
    ...sharingScreens,
    ...syncScreens,
    ...todayScreens,
    ...transferScreens,
  },
  member: { Home: HomeTabs, ...notesScreens, ...rosterScreens, ...settingsScreens },
};

import type { ScreenTable } from '../../navigation/screen-types';
import { ReminderCheckScreen } from './screens/ReminderCheckScreen';
import { ReminderSettingsScreen } from './screens/ReminderSettingsScreen';

export type RemindersRoutes = { ReminderSettings: undefined; ReminderCheck: undefined };

export const remindersScreens: ScreenTable<RemindersRoutes> = {
  ReminderSettings: ReminderSettingsScreen,
  ReminderCheck: ReminderCheckScreen,
};

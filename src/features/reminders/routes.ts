import type { ScreenTable } from '../../navigation/screen-types';

export type RemindersRoutes = { ReminderSettings: undefined; ReminderCheck: undefined };

export const remindersScreens: ScreenTable<RemindersRoutes> = {};

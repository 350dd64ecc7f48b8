import type { ScreenTable } from '../../navigation/screen-types';
import { AboutScreen } from './screens/AboutScreen';
import { ChangePasswordScreen } from './screens/ChangePasswordScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DevicesScreen } from './screens/DevicesScreen';
import { PreferencesScreen } from './screens/PreferencesScreen';
import { YourDataScreen } from './screens/YourDataScreen';

export type SettingsRoutes = {
  Settings: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  About: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export const settingsScreens: ScreenTable<SettingsRoutes> = {
  Settings: PreferencesScreen,
  ChangePassword: ChangePasswordScreen,
  Devices: DevicesScreen,
  About: AboutScreen,
  Privacy: YourDataScreen,
  DeleteAccount: DeleteAccountScreen,
};

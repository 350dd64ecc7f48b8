import type { Role } from '@daykeel/domain';
import type { ScreenTable } from '../../navigation/screen-types';
import { ChooseRoleScreen } from './screens/ChooseRoleScreen';
import { CreateAccountScreen } from './screens/CreateAccountScreen';
import { EnterCodeScreen } from './screens/EnterCodeScreen';
import { NewPasswordScreen } from './screens/NewPasswordScreen';
import { SignInScreen } from './screens/SignInScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';
import type { CodeErrand } from './hooks/use-sign-in';

/** An address that turned out to be new, with the code that its owner has already entered. */
interface Proven {
  proven?: { email: string; code: string };
}

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  ChooseRole: Proven | undefined;
  CreateAccount: Proven & { role: Role };
  NewPassword: { email: string };
  EnterCode: CodeErrand;
};

export const authScreens: ScreenTable<AuthRoutes> = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  ChooseRole: ChooseRoleScreen,
  CreateAccount: CreateAccountScreen,
  NewPassword: NewPasswordScreen,
  EnterCode: EnterCodeScreen,
};

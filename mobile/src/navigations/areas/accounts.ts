import { AppleRegisterScreen } from '../../screens/accounts/AppleRegisterScreen/AppleRegisterScreen';
import { AskForCodeScreen } from '../../screens/accounts/AskForCodeScreen/AskForCodeScreen';
import { EnterCodeScreen } from '../../screens/accounts/EnterCodeScreen/EnterCodeScreen';
import { ResumeCodeEntry } from '../../screens/accounts/EnterCodeScreen/ResumeCodeEntry';
import { RecoverUsernameScreen } from '../../screens/accounts/RecoverUsernameScreen/RecoverUsernameScreen';
import { RegisterScreen } from '../../screens/accounts/RegisterScreen/RegisterScreen';
import { SignInScreen } from '../../screens/accounts/SignInScreen/SignInScreen';
import { WelcomeScreen } from '../../screens/accounts/WelcomeScreen/WelcomeScreen';
import type { Area } from '../Area';

export type AccountsParams = {
  SignIn: undefined;
  CodeSignIn: undefined;
  ForgotPassword: undefined;
  RecoverUsername: undefined;
  Register: undefined;
  AppleRegister: { first_name: string; last_name: string } | undefined;
  EnterCode: undefined;
};

const access = 'visitor';

export const accountsArea: Area<AccountsParams> = {
  screens: {
    Welcome: { component: WelcomeScreen, path: 'welcome', access },
    SignIn: { component: SignInScreen, path: 'sign-in', access },
    CodeSignIn: { component: AskForCodeScreen, path: 'sign-in/code', access },
    ForgotPassword: {
      component: AskForCodeScreen,
      path: 'forgot-password',
      access,
    },
    RecoverUsername: {
      component: RecoverUsernameScreen,
      path: 'recover-username',
      access,
    },
    Register: { component: RegisterScreen, path: 'register', access },
    AppleRegister: {
      component: AppleRegisterScreen,
      path: 'register/apple',
      access,
    },
    EnterCode: { component: EnterCodeScreen, path: 'enter-code', access },
  },
  background: ResumeCodeEntry,
};

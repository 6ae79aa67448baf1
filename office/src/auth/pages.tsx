import { useEffect, type ReactElement } from 'react';
import { useLogin } from 'react-admin';
import { Splash } from '../layout/Splash';
import { authProvider } from './authProvider';
import { SignInFlow } from './SignInFlow';

export const SIGN_OUT_PATH = '/sign-out';

export function SignInPage(): ReactElement {
  const login = useLogin();
  return <SignInFlow onSignedIn={login} />;
}

/** A page of its own, so that an unsaved form can ask first. Loading afresh leaves nothing in memory. */
export function SignOutPage(): ReactElement {
  useEffect(() => {
    void authProvider
      .logout({})
      .then(() => window.location.replace(import.meta.env.BASE_URL));
  }, []);
  return <Splash />;
}

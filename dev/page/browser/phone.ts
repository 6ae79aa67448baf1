import type { SignedIn } from '@arengo/contract/accounts';
import { TEST_LOGINS, TEST_PASSWORD } from '../../logins';
import { find, perform } from './dom';
import { ask } from './server';

export interface Phone {
  frame: HTMLIFrameElement;
  token(): string | undefined;
  open(path?: string): void;
  wipe(): void;
  signInAs(login: string): Promise<void>;
}

export function createPhone(name: string): Phone {
  // The app keeps the data of a named frame apart, under this prefix.
  const scope = `arengo:${name}/`;
  const phone: Phone = {
    frame: find(`#${name} iframe`),
    token: () =>
      JSON.parse(localStorage.getItem(`${scope}session-token`) ?? 'null') ??
      undefined,
    open: (path = '') => void (phone.frame.src = `/app/${path}`),
    wipe() {
      for (const key of Object.keys(localStorage))
        if (key.startsWith(scope)) localStorage.removeItem(key);
    },
    async signInAs(login) {
      const { token, user } = await ask<SignedIn>('/auth/login', {
        body: { login, password: TEST_PASSWORD },
      });
      phone.wipe();
      for (const [key, value] of Object.entries({
        'session-token': token,
        profile: user,
        'welcome-seen': true,
      })) {
        localStorage.setItem(scope + key, JSON.stringify(value));
      }
      phone.open();
    },
  };

  const chooser = find<HTMLSelectElement>(`#${name} select`);
  chooser.append(
    new Option('Sign in as…', ''),
    ...Object.keys(TEST_LOGINS).map((login) => new Option(login)),
  );
  chooser.onchange = async () => {
    await perform(chooser, () => phone.signInAs(chooser.value));
    chooser.value = '';
  };
  return phone;
}

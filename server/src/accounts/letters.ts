import { CODE_LIFETIME_MINUTES } from '@arengo/contract/accounts';
import type { Localized } from '@arengo/contract/core';
import type { Context } from '../platform/context';
import type { Letter } from '../platform/mail/letter';
import type { CodePurpose, UserRow } from './tables';

type Wording = Localized<Pick<Letter, 'heading' | 'blocks' | 'footnote'>>;

export type Recipient = Pick<UserRow, 'email' | 'language'>;

/** Sends nothing to nobody, or to an Apple account that has no address. */
export async function mailPerson(
  { mailer }: Context,
  person: Recipient | undefined,
  wording: Wording,
): Promise<void> {
  if (!person?.email) return;
  const { email, language } = person;
  const letter = wording[language];
  await mailer.send({
    ...letter,
    to: email,
    language,
    subject: letter.heading,
  });
}

const NOT_YOU: Localized = {
  en: 'If you did not ask for this, you can ignore it.',
  it: 'Se la richiesta non è tua, puoi ignorare questo messaggio.',
};

const CODE_TEXTS: Record<
  CodePurpose,
  Record<'heading' | 'use' | 'footnote', Localized>
> = {
  verify: {
    heading: { en: 'Confirm your email', it: 'Conferma la tua email' },
    use: {
      en: 'Enter this code in the app to open your account.',
      it: 'Inserisci questo codice nell’app per aprire il tuo account.',
    },
    footnote: {
      en: 'If you did not register, ignore this message: no account is opened without the code.',
      it: 'Se la registrazione non è tua, ignora questo messaggio: senza il codice non viene aperto alcun account.',
    },
  },
  sign_in: {
    heading: { en: 'Your sign-in code', it: 'Il tuo codice di accesso' },
    use: {
      en: 'Enter this code in the app to sign in.',
      it: 'Inserisci questo codice nell’app per accedere.',
    },
    footnote: NOT_YOU,
  },
  reset: {
    heading: { en: 'Choose a new password', it: 'Scegli una nuova password' },
    use: {
      en: 'Enter this code together with your new password.',
      it: 'Inserisci questo codice insieme alla tua nuova password.',
    },
    footnote: NOT_YOU,
  },
  office: {
    heading: {
      en: 'Your back-office code',
      it: 'Il tuo codice per il back office',
    },
    use: {
      en: 'Enter this code to finish signing in to the back office.',
      it: 'Inserisci questo codice per completare l’accesso al back office.',
    },
    footnote: {
      en: 'If this was not you, someone knows your password. Change it now.',
      it: 'Se la richiesta non è tua, qualcuno conosce la tua password. Cambiala subito.',
    },
  },
};

/** It greets nobody by name: at registration a stranger chooses both the name and the address. */
export function codeLetter(purpose: CodePurpose, code: string): Wording {
  const { heading, use, footnote } = CODE_TEXTS[purpose];
  return {
    en: {
      heading: heading.en,
      blocks: [
        use.en,
        { code },
        `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Nobody from the movement will ever ask you for it.`,
      ],
      footnote: footnote.en,
    },
    it: {
      heading: heading.it,
      blocks: [
        use.it,
        { code },
        `Vale una sola volta, per ${CODE_LIFETIME_MINUTES} minuti. Nessuno del movimento te lo chiederà mai.`,
      ],
      footnote: footnote.it,
    },
  };
}

export const alreadyRegisteredLetter: Wording = {
  en: {
    heading: 'You already have an account',
    blocks: [
      'Someone tried to register with this address. Your account has not changed, and they were not told that it exists.',
      'If it was you, go back and sign in. “Email me a code” works without your password.',
    ],
    footnote: NOT_YOU.en,
  },
  it: {
    heading: 'Hai già un account',
    blocks: [
      'Qualcuno ha provato a registrarsi con questo indirizzo. Il tuo account non è cambiato e non ne abbiamo rivelato l’esistenza.',
      'Se eri tu, torna indietro e accedi. “Codice via email” funziona anche senza password.',
    ],
    footnote: NOT_YOU.it,
  },
};

export function usernameLetter(username: string): Wording {
  return {
    en: {
      heading: 'Your username',
      blocks: [
        { facts: [{ label: 'Username', value: username }] },
        'You can sign in with it, or with this email address.',
      ],
      footnote: NOT_YOU.en,
    },
    it: {
      heading: 'Il tuo nome utente',
      blocks: [
        { facts: [{ label: 'Nome utente', value: username }] },
        'Puoi accedere con il nome utente oppure con questo indirizzo email.',
      ],
      footnote: NOT_YOU.it,
    },
  };
}

export const passwordChangedLetter: Wording = {
  en: {
    heading: 'Your password was changed',
    blocks: [
      'Your account has a new password, and your other devices were signed out.',
      'If this was not you, choose “Forgot password” in the app at once.',
    ],
  },
  it: {
    heading: 'La tua password è cambiata',
    blocks: [
      'Il tuo account ha una nuova password e gli altri dispositivi sono stati disconnessi.',
      'Se non l’hai cambiata tu, scegli subito “Password dimenticata” nell’app.',
    ],
  },
};

import {
  CODE_LIFETIME_MINUTES,
  SHORTEST_PASSWORD,
} from '@arengo/contract/accounts';
import { defineTexts } from '../i18n/language';

export const signInTexts = defineTexts({
  en: {
    signIn: 'Sign in',
    signInHint:
      'For editors and admins. After your password we email you a code.',
    sessionEnded:
      'Your session has ended. Sign in again to carry on where you were.',
    login: 'Email or username',
    password: 'Password',
    reveal: 'Show what I typed',
    proceed: 'Continue',
    checkMail: 'Check your email',
    codeHint: `We sent you a code. It works for ${CODE_LIFETIME_MINUTES} minutes.`,
    code: 'Code',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
    backToSignIn: 'Back to sign-in',
    forgot: 'Forgot password',
    forgotHint:
      'We email you a code to choose a new password, or your first one.',
    email: 'Email',
    mailMeCode: 'Email me a code',
    choosePassword: 'Choose a password',
    resetHint: (email: string) =>
      `If ${email} has an account, a code is on its way there.`,
    newPassword: 'New password',
    passwordRule: `At least ${SHORTEST_PASSWORD} characters. It signs you out everywhere, the app too.`,
    savePassword: 'Save password',
    passwordSaved: 'Your password is saved. Sign in with it.',
  },
  it: {
    signIn: 'Accedi',
    signInHint:
      'Per redattori e amministratori. Dopo la password ti inviamo un codice via email.',
    sessionEnded:
      'La sessione è terminata. Accedi di nuovo per riprendere da dove eri.',
    login: 'Email o nome utente',
    password: 'Password',
    reveal: 'Mostra quello che ho scritto',
    proceed: 'Continua',
    checkMail: 'Controlla la posta',
    codeHint: `Ti abbiamo inviato un codice. Vale ${CODE_LIFETIME_MINUTES} minuti.`,
    code: 'Codice',
    resend: 'Invia un nuovo codice',
    resent: 'Un nuovo codice è in arrivo',
    backToSignIn: 'Torna all’accesso',
    forgot: 'Password dimenticata',
    forgotHint:
      'Ti inviamo un codice per scegliere una nuova password, o la prima.',
    email: 'Email',
    mailMeCode: 'Inviami un codice',
    choosePassword: 'Scegli una password',
    resetHint: (email) =>
      `Se ${email} ha un account, il codice sta arrivando lì.`,
    newPassword: 'Nuova password',
    passwordRule: `Almeno ${SHORTEST_PASSWORD} caratteri. Chiude tutte le tue sessioni, anche nell’app.`,
    savePassword: 'Salva la password',
    passwordSaved: 'Password salvata. Usala per accedere.',
  },
});

import { defineProblems } from '../core';

export const accountProblems = defineProblems({
  wrong_credentials: {
    status: 400,
    en: 'These details don’t match an account. Check them and try again.',
    it: 'I dati non corrispondono a un account. Controllali e riprova.',
  },
  wrong_password: {
    status: 400,
    en: 'This is not your current password.',
    it: 'Questa non è la tua password attuale.',
  },
  wrong_code: {
    status: 400,
    en: 'This code is wrong or has expired. Use the one in the latest email.',
    it: 'Il codice è errato o scaduto. Usa quello dell’ultima email.',
  },
  locked_out: {
    status: 429,
    en: 'Too many wrong attempts.',
    it: 'Troppi tentativi errati.',
  },
  username_taken: {
    status: 409,
    en: 'This username is taken. Choose another.',
    it: 'Questo nome utente è già in uso. Scegline un altro.',
  },
  registration_closed: {
    status: 409,
    en: 'Registration opens once the movement has published its privacy notice.',
    it: 'Le registrazioni apriranno quando il movimento avrà pubblicato l’informativa privacy.',
  },
  privacy_notice_changed: {
    status: 409,
    en: 'The privacy notice has just changed. Read it again before you agree.',
    it: 'L’informativa privacy è appena cambiata. Rileggila prima di acconsentire.',
  },
  registration_ended: {
    status: 404,
    en: 'This registration is no longer open. Sign in if you completed it, or start again.',
    it: 'Questa registrazione non è più aperta. Accedi se l’hai completata, oppure ricomincia.',
  },
  office_role_needed: {
    status: 403,
    en: 'The back office is for editors and administrators.',
    it: 'Il back office è riservato a redattori e amministratori.',
  },
  apple_not_set_up: {
    status: 409,
    en: 'Sign in with Apple is not offered here. Use your email.',
    it: 'L’accesso con Apple non è attivo. Usa la tua email.',
  },
  apple_token_refused: {
    status: 400,
    en: 'Apple’s sign-in could not be confirmed. Try again.',
    it: 'Non è stato possibile confermare l’accesso con Apple. Riprova.',
  },
  apple_unreachable: {
    status: 503,
    en: 'Apple is not answering. Try again shortly.',
    it: 'Apple non risponde. Riprova tra poco.',
  },
});

import type { accounts as english } from '../en/accounts';

export const accounts: typeof english = {
  fields: {
    email: 'Email',
    login: 'Email o nome utente',
    password: 'Password',
    newPassword: 'Nuova password',
    passwordHint: 'Almeno {{shortest}} caratteri.',
    firstName: 'Nome',
    lastName: 'Cognome',
    username: 'Nome utente',
    usernameHint: 'Da 3 a 20 lettere, cifre o trattini bassi.',
  },
  welcome: {
    motto: 'Iscriviti. Vieni. Partecipa.',
    withPassword: 'Email e password',
    withCode: 'Codice via email',
    newHere: 'Prima volta?',
    lookAround: 'Prima dai un’occhiata',
  },
  signIn: {
    heading: 'Che bello rivederti',
    lead: 'Tessera e biglietti ti aspettano.',
  },
  askForCode: {
    send: 'Invia il codice',
    signIn: {
      title: 'Accedi',
      heading: 'Senza password',
      lead: 'Inserisci l’email del tuo account: ti invieremo un codice di sei cifre.',
    },
    reset: {
      title: 'Password dimenticata',
      heading: 'Recupera l’accesso',
      lead: 'Inserisci l’email del tuo account: ti invieremo un codice per scegliere una nuova password.',
    },
  },
  code: {
    title: 'Inserisci il codice',
    heading: 'Controlla la posta',
    label: 'Codice di sei cifre',
    sentTo: 'Abbiamo scritto a {{email}}. Il codice vale {{minutes}} minuti.',
    sentIfKnown:
      'Se {{email}} ha un account, il codice è in arrivo. Vale {{minutes}} minuti.',
    confirm: {
      verify: 'Conferma l’email',
      signIn: 'Accedi',
      reset: 'Salva e accedi',
    },
    nothingYet: 'Non arriva? Guarda anche nello spam.',
    resend: 'Invia un nuovo codice',
    resendIn: 'Puoi chiedere un nuovo codice tra {{seconds}} s',
    resent: 'Nuovo codice richiesto',
    lockedOut: 'Troppi codici errati',
    otherWays: 'Altri modi per accedere',
  },
  register: {
    title: 'Crea un account',
    submit: 'Crea il mio account',
    emailHint: 'Ti invieremo un codice per confermarla.',
    privacyConsent:
      'Ho letto l’informativa privacy e acconsento al trattamento dei miei dati da parte di {{movement}}, compresi quelli che rivelano le mie opinioni politiche. (Obbligatorio)',
    readNotice: 'Leggi l’informativa privacy',
    marketingConsent:
      'Desidero ricevere da {{movement}} notizie su campagne e raccolte fondi. (Facoltativo)',
    closedTitle: 'Registrazioni non ancora aperte',
    greeting: 'Il tuo account è pronto, {{name}}',
    appleHeading: 'Ci siamo quasi',
    appleLead: 'Controlla il nome, scegli un nome utente e l’account è pronto.',
  },
  recover: {
    title: 'Recupera nome utente',
    heading: 'Non ricordi il nome utente?',
    lead: 'Inserisci l’email del tuo account e te lo invieremo.',
    submit: 'Invia il nome utente',
    sent: 'Se quell’indirizzo ha un account, il nome utente è in arrivo.',
  },
};

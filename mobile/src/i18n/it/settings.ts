import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Impostazioni',
  groups: {
    account: 'Account',
    preferences: 'Preferenze',
    privacy: 'Privacy',
    contacts: 'Contatta {{movement}}',
  },
  profile: {
    title: 'Modifica profilo',
    city: 'Città',
    phone: 'Telefono',
    optional: 'Facoltativo.',
    saved: 'Profilo salvato',
    onRecord: 'Altri dati registrati',
    birthDate: 'Data di nascita',
    taxCode: 'Codice fiscale',
    howToCorrect: 'Per correggere questi dati, scrivi all’assistenza.',
  },
  password: {
    change: 'Cambia password',
    set: 'Imposta una password',
    current: 'Password attuale',
    effect:
      'Qui l’accesso resta attivo. Gli altri tuoi dispositivi vengono disconnessi.',
    forgotten:
      'Non la ricordi? Esci e scegli «Password dimenticata» per ricevere un codice via email.',
    saved: 'Nuova password salvata',
  },
  marketing: {
    title: 'Campagne e raccolte fondi',
    detail: 'Acconsenti a ricevere aggiornamenti. Puoi ripensarci quando vuoi.',
    given: 'Consenso dato',
    withdrawn: 'Consenso revocato',
  },
  notice: {
    title: 'Informativa privacy',
    version: 'Versione {{version}}',
    heading: 'Come {{movement}} usa i tuoi dati',
    missingTitle: 'Nessuna informativa',
    missing: 'Il movimento non ha ancora pubblicato l’informativa privacy.',
  },
  contacts: { address: 'Indirizzo' },
};

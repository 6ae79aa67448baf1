import type { more as english } from '../en/more';

export const more: typeof english = {
  groups: {
    activity: 'La tua attività',
    team: 'Per chi organizza',
    movement: 'Il movimento',
    account: 'Preferenze',
  },
  roles: {
    staff: 'Staff',
    reviewer: 'Revisione',
    moderator: 'Moderazione',
    editor: 'Redazione',
    admin: 'Amministrazione',
  },
  invitationTitle: 'Prendi posto',
  invitation:
    'Con un account puoi prenotare gli eventi, iscriverti al movimento e parlare con chi lo sostiene.',
  language: 'Lingua',
  version: 'Arengo {{version}}',
  signOut: 'Esci',
  signOutTitle: 'Uscire dall’account?',
  signOutMessage:
    'Tessera, biglietti e promemoria vengono tolti da questo telefono. Li ritrovi al prossimo accesso.',
  signedOut: 'Hai chiuso la sessione',
};

export const more = {
  groups: {
    activity: 'Your activity',
    team: 'For the team',
    movement: 'The movement',
    account: 'Preferences',
  },
  roles: {
    staff: 'Staff',
    reviewer: 'Reviewer',
    moderator: 'Moderator',
    editor: 'Editor',
    admin: 'Admin',
  },
  invitationTitle: 'Take your seat',
  invitation:
    'With an account you can book events, join the movement and talk with other supporters.',
  language: 'Language',
  version: 'Arengo {{version}}',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this phone?',
  signOutMessage:
    'Your card, tickets and reminders leave this phone. They come back when you sign in again.',
  signedOut: 'You are signed out',
};

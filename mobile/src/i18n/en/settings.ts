export const settings = {
  title: 'Settings',
  groups: {
    account: 'Account',
    preferences: 'Preferences',
    privacy: 'Privacy',
    contacts: 'Contact {{movement}}',
  },
  profile: {
    title: 'Edit profile',
    city: 'City',
    phone: 'Phone',
    optional: 'Optional.',
    saved: 'Profile saved',
    onRecord: 'Also on record',
    birthDate: 'Date of birth',
    taxCode: 'Tax code',
    howToCorrect: 'To correct what is on record, write to us from Support.',
  },
  password: {
    change: 'Change password',
    set: 'Set a password',
    current: 'Current password',
    effect: 'You stay signed in here. Your other devices are signed out.',
    forgotten:
      'Forgot it? Sign out, then choose “Forgot password” to get a code by email.',
    saved: 'New password saved',
  },
  marketing: {
    title: 'Campaigns and fundraising',
    detail: 'Your consent to hear about them. You can withdraw it at any time.',
    given: 'Consent given',
    withdrawn: 'Consent withdrawn',
  },
  notice: {
    title: 'Privacy notice',
    version: 'Version {{version}}',
    heading: 'How {{movement}} uses your data',
    missingTitle: 'No notice yet',
    missing: 'The movement has not published its privacy notice.',
  },
  contacts: { address: 'Address' },
};

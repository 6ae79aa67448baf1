export const privacy = {
  export: {
    title: 'Export my data',
    heading: 'Your data, in one file',
    lead: 'A copy of the records that we keep about you, in JSON format.',
    profile: {
      title: 'Profile',
      detail: 'Details, consents, preferences and devices',
    },
    membership: {
      title: 'Membership and payments',
      detail: 'Each year, payment and refund',
    },
    events: { title: 'Events', detail: 'Tickets, check-ins and notifications' },
    writing: {
      title: 'What you wrote',
      detail:
        'Posts, candidacies and messages to Support. Pictures and documents are listed, not included.',
    },
    keepSafe:
      'The file can reveal your political opinions. Keep it somewhere private.',
    action: 'Save or share the file',
    fileTitle: 'My data {{day}}',
  },
  delete: {
    title: 'Delete my account',
    heading: 'Before you go',
    lead: 'Deleting is immediate, and can’t be undone.',
    exportFirst: 'Export my data first',
    question: 'Delete @{{username}}?',
    warning:
      'You lose your account, with any card and tickets, on every device. Nobody can bring it back.',
    confirm: 'Delete for good',
    keep: 'Keep my account',
    done: 'Your account has been deleted',
  },
  goes: {
    title: 'What goes',
    profile: 'Your profile',
    profileDetail: 'Your email and username become free again.',
    anyCard: 'Any membership card',
    card: 'Your card, no. {{number}}',
    cardDetail: 'Membership ends, and fees are not refunded.',
    anyTickets: 'Any tickets',
    tickets_one: 'Your ticket for a coming event',
    tickets_other: 'Your {{count}} tickets for coming events',
    ticketsDetail:
      'Unused seats at coming events go to others, with a refund if you paid.',
    refund: 'We refund {{amount}} the way you paid. No receipt can be emailed.',
    files: 'Candidacies and Support',
    filesDetail: 'With all your documents and messages.',
  },
  stays: {
    title: 'What stays',
    posts: 'Posts, as “Deleted user”',
    postsDetail:
      'They lose your name and their pictures. To remove the words too, delete them first.',
    payments_one: 'Payments, for {{count}} year',
    payments_other: 'Payments, for {{count}} years',
    paymentsDetail:
      'With your name and tax code, as the law requires. Then they are removed.',
  },
};

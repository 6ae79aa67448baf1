export const notifications = {
  title: 'Notifications',
  bell_one: 'Notifications, {{count}} unread',
  bell_other: 'Notifications, {{count}} unread',
  lastChecked: 'Last checked {{moment}}.',
  inbox: {
    today: 'Today',
    earlier: 'Earlier',
    unread: 'Unread',
    change: 'was {{was}}, now {{now}}',
    markAllRead: 'Mark all as read',
    emptyTitle: 'Nothing here yet',
    emptyMessage:
      'Reminders, changes to your events, replies and announcements will be kept here.',
  },
  topics: {
    events: { name: 'Events', detail: 'New events, reminders, changes' },
    news: { name: 'News', detail: 'Announcements and renewals' },
    community: { name: 'Community', detail: 'Replies in your threads' },
    candidacy: { name: 'Candidacy', detail: 'Progress of your applications' },
  },
  permission: {
    off: 'Notifications are off on this phone',
    offer: 'Don’t miss it',
    why: 'Get a reminder before your event, and hear if it moves or is cancelled.',
    inBrowser: 'Allow them in the browser’s settings for this site.',
    turnOn: 'Turn on notifications',
    notNow: 'Not now',
    openSettings: 'Open system settings',
  },
  settings: {
    title: 'Notification settings',
    topics: 'Topics',
    allOff: 'Every topic is off',
    delivery: 'Delivery',
    quietHours: 'Quiet hours',
    quietNote:
      'In quiet hours a notice waits in your inbox until morning. Reminders, cancellations and other urgent notices still come through.',
    test: 'Send me a test',
  },
  regions: {
    title: 'New events in',
    hint: 'Choose where you want to hear of new events. A congress counts for every region.',
    none: 'No region',
    many: '{{count}} regions',
  },
  reminders: {
    title: 'Usual reminders',
    hint: 'They apply to every ticket, unless you choose others on it.',
  },
  eventsOff: {
    title: 'Turn off event notifications?',
    held_one: 'You have a ticket for “{{event}}”',
    held_other: 'You have tickets for {{count}} events',
    missed:
      'You would get no reminders, and no word of a new time, a new place or a cancellation, not even by email.',
    alternative:
      'You can silence new events and still hear about the ones you book.',
    alreadyQuiet:
      'New events are silenced already, so you hear only about the ones you book.',
    onlyNew: 'Silence only new events',
    keep: 'Keep them on',
    confirm: 'Turn them all off',
  },
};

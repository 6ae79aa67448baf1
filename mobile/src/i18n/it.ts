import type { en } from './en';
import { accounts } from './it/accounts';
import { candidacies } from './it/candidacies';
import { common } from './it/common';
import { community } from './it/community';
import { documents } from './it/documents';
import { door } from './it/door';
import { events } from './it/events';
import { membership } from './it/membership';
import { more } from './it/more';
import { news } from './it/news';
import { notifications } from './it/notifications';
import { privacy } from './it/privacy';
import { settings } from './it/settings';
import { support } from './it/support';

export const it: typeof en = {
  accounts,
  candidacies,
  common,
  community,
  documents,
  door,
  events,
  membership,
  more,
  news,
  notifications,
  privacy,
  settings,
  support,
};

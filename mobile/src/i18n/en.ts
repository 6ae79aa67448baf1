import { accounts } from './en/accounts';
import { candidacies } from './en/candidacies';
import { common } from './en/common';
import { community } from './en/community';
import { documents } from './en/documents';
import { door } from './en/door';
import { events } from './en/events';
import { membership } from './en/membership';
import { more } from './en/more';
import { news } from './en/news';
import { notifications } from './en/notifications';
import { privacy } from './en/privacy';
import { settings } from './en/settings';
import { support } from './en/support';

export const en = {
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

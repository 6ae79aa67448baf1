import type { AreaParts, ScreenEntry } from '../Area';
import type { ScreenName } from '../params';
import { accountsArea } from './accounts';
import { candidaciesArea } from './candidacies';
import { communityArea } from './community';
import { documentsArea } from './documents';
import { doorArea } from './door';
import { eventsArea } from './events';
import { membershipArea } from './membership';
import { moreArea } from './more';
import { newsArea } from './news';
import { notificationsArea } from './notifications';
import { privacyArea } from './privacy';
import { settingsArea } from './settings';
import { supportArea } from './support';

/** In the order of their rows on the More tab. */
export const AREAS: readonly AreaParts[] = [
  newsArea,
  accountsArea,
  eventsArea,
  membershipArea,
  doorArea,
  candidaciesArea,
  documentsArea,
  supportArea,
  settingsArea,
  communityArea,
  notificationsArea,
  privacyArea,
  moreArea,
];

export const SCREENS = AREAS.flatMap((area) =>
  Object.entries(area.screens).map(([name, entry]) => ({ name, ...entry })),
) as (ScreenEntry<ScreenName> & { name: ScreenName })[];

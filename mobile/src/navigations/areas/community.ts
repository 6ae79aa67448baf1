import { MODERATORS } from '@arengo/contract/community';
import { BlockedPeopleScreen } from '../../screens/community/BlockedPeopleScreen/BlockedPeopleScreen';
import { CommunityScreen } from '../../screens/community/CommunityScreen/CommunityScreen';
import { ModerationScreen } from '../../screens/community/ModerationScreen/ModerationScreen';
import { NewThreadScreen } from '../../screens/community/NewThreadScreen/NewThreadScreen';
import { ThreadScreen } from '../../screens/community/ThreadScreen/ThreadScreen';
import type { Area } from '../Area';

export type CommunityParams = {
  Thread: { id: string };
  NewThread: undefined;
  BlockedPeople: undefined;
  Moderation: undefined;
};

export const communityArea: Area<CommunityParams> = {
  screens: {
    Thread: { component: ThreadScreen, path: 'threads/:id' },
    NewThread: { component: NewThreadScreen, path: 'new-thread' },
    BlockedPeople: { component: BlockedPeopleScreen, path: 'blocked' },
    Moderation: {
      component: ModerationScreen,
      path: 'moderation',
      access: MODERATORS,
    },
  },
  tabs: { Community: CommunityScreen },
  more: [
    {
      group: 'team',
      icon: 'flag-outline',
      label: 'community.moderation.title',
      screen: 'Moderation',
    },
    {
      group: 'account',
      icon: 'ban-outline',
      label: 'community.blocked.title',
      screen: 'BlockedPeople',
    },
  ],
};

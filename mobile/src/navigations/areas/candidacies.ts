import { REVIEWERS } from '@arengo/contract/candidacies';
import { CandidaciesScreen } from '../../screens/candidacies/CandidaciesScreen/CandidaciesScreen';
import { CandidacyFormScreen } from '../../screens/candidacies/CandidacyFormScreen/CandidacyFormScreen';
import { CandidacyScreen } from '../../screens/candidacies/CandidacyScreen/CandidacyScreen';
import { ReviewQueueScreen } from '../../screens/candidacies/ReviewQueueScreen/ReviewQueueScreen';
import type { Area } from '../Area';

export type CandidaciesParams = {
  Candidacies: undefined;
  Candidacy: { id: string };
  CandidacyForm: { id?: string } | undefined;
  ReviewQueue: undefined;
};

export const candidaciesArea: Area<CandidaciesParams> = {
  screens: {
    Candidacies: { component: CandidaciesScreen, path: 'candidacies' },
    Candidacy: { component: CandidacyScreen, path: 'candidacies/:id' },
    CandidacyForm: { component: CandidacyFormScreen, path: 'apply/:id?' },
    ReviewQueue: {
      component: ReviewQueueScreen,
      path: 'review',
      access: REVIEWERS,
    },
  },
  more: [
    {
      group: 'activity',
      icon: 'ribbon-outline',
      label: 'candidacies.title',
      screen: 'Candidacies',
    },
    {
      group: 'team',
      icon: 'file-tray-full-outline',
      label: 'candidacies.queue.title',
      screen: 'ReviewQueue',
    },
  ],
};

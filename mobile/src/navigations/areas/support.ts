import { NewRequestScreen } from '../../screens/support/NewRequestScreen/NewRequestScreen';
import { RequestScreen } from '../../screens/support/RequestScreen/RequestScreen';
import { SupportScreen } from '../../screens/support/SupportScreen/SupportScreen';
import type { Area } from '../Area';

export type SupportParams = {
  Support: undefined;
  NewSupportRequest: undefined;
  SupportRequest: { id: string };
};

export const supportArea: Area<SupportParams> = {
  screens: {
    // Open, since someone who can't sign in needs it most.
    Support: { component: SupportScreen, path: 'support', access: 'open' },
    NewSupportRequest: { component: NewRequestScreen, path: 'support/new' },
    SupportRequest: { component: RequestScreen, path: 'support/:id' },
  },
  more: [
    {
      group: 'movement',
      icon: 'help-buoy-outline',
      label: 'support.title',
      screen: 'Support',
    },
  ],
};

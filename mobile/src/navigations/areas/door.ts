import { DOOR_STAFF as access } from '@arengo/contract/door';
import { ConflictsScreen } from '../../screens/door/ConflictsScreen/ConflictsScreen';
import { DoorEventsScreen } from '../../screens/door/DoorEventsScreen/DoorEventsScreen';
import { DoorUpkeep } from '../../screens/door/DoorUpkeep';
import { FindByNameScreen } from '../../screens/door/FindByNameScreen/FindByNameScreen';
import { RecentScansScreen } from '../../screens/door/RecentScansScreen/RecentScansScreen';
import { ScannerScreen } from '../../screens/door/ScannerScreen/ScannerScreen';
import { VerifyCardScreen } from '../../screens/door/VerifyCardScreen/VerifyCardScreen';
import type { Area } from '../Area';

export type DoorParams = {
  DoorEvents: undefined;
  Scanner: { id: string };
  FindByName: { id: string };
  RecentScans: { id: string };
  Conflicts: { id: string };
  VerifyCard: undefined;
};

export const doorArea: Area<DoorParams> = {
  screens: {
    DoorEvents: { component: DoorEventsScreen, path: 'door', access },
    Scanner: { component: ScannerScreen, path: 'door/:id', access },
    FindByName: { component: FindByNameScreen, path: 'door/:id/find', access },
    RecentScans: {
      component: RecentScansScreen,
      path: 'door/:id/recent',
      access,
    },
    Conflicts: {
      component: ConflictsScreen,
      path: 'door/:id/conflicts',
      access,
    },
    VerifyCard: { component: VerifyCardScreen, path: 'verify-card', access },
  },
  more: [
    {
      group: 'team',
      icon: 'scan-outline',
      label: 'door.title',
      screen: 'DoorEvents',
    },
    {
      group: 'team',
      icon: 'id-card-outline',
      label: 'door.card.title',
      screen: 'VerifyCard',
    },
  ],
  background: DoorUpkeep,
};

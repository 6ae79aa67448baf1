import { MoreScreen } from '../../screens/more/MoreScreen/MoreScreen';
import type { AreaParts } from '../Area';

export const moreArea: AreaParts = { tabs: { More: MoreScreen }, screens: {} };

import { DeleteAccountScreen } from '../../screens/privacy/DeleteAccountScreen/DeleteAccountScreen';
import { ExportDataScreen } from '../../screens/privacy/ExportDataScreen/ExportDataScreen';
import type { Area } from '../Area';

export type PrivacyParams = { ExportData: undefined; DeleteAccount: undefined };

export const privacyArea: Area<PrivacyParams> = {
  screens: {
    ExportData: { component: ExportDataScreen, path: 'settings/export' },
    DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete' },
  },
};

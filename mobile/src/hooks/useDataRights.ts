import { deleteMyAccount, exportMyData } from '@arengo/contract/privacy';
import { useTranslation } from 'react-i18next';
import { callApi } from '../api/callApi';
import { shareFile } from '../helpers/shareFile';
import { showToast } from '../helpers/toast';
import { useSession } from './useSession';
import { useAppDispatch } from './useStore';
import { useToday } from './useToday';

interface DataRights {
  shareExport(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export function useDataRights(): DataRights {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { signOutThrough } = useSession();
  const day = useToday();
  return {
    shareExport: async () =>
      shareFile({
        title: t('privacy.export.fileTitle', { day }),
        type: 'json',
        content: await dispatch(callApi(exportMyData, undefined)),
      }),
    async deleteAccount() {
      await signOutThrough(() => dispatch(callApi(deleteMyAccount, undefined)));
      showToast(t('privacy.delete.done'));
    },
  };
}

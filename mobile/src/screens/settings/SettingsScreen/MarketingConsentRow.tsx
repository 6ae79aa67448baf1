import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '../../../api/profile.api';
import { SwitchRow } from '../../../components';
import { showToast } from '../../../helpers/toast';
import { useBusy } from '../../../hooks/useBusy';
import { useIsOnline } from '../../../hooks/useConnection';
import { useUser } from '../../../hooks/useSession';

/** The switch moves once the server has the change, so it never shows a withdrawal that was not recorded. */
export function MarketingConsentRow(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isGiven = useUser()?.marketing_consent ?? false;
  const [updateMe] = useUpdateMeMutation();
  const [toggle, isBusy] = useBusy(async () => {
    await updateMe({ body: { marketing_consent: !isGiven } }).unwrap();
    showToast(
      t(isGiven ? 'settings.marketing.withdrawn' : 'settings.marketing.given'),
    );
  });

  return (
    <SwitchRow
      icon="megaphone-outline"
      title={t('settings.marketing.title')}
      detail={t(
        isOnline
          ? 'settings.marketing.detail'
          : 'common.offline.needsConnection',
      )}
      value={isGiven}
      disabled={isBusy || !isOnline}
      onChange={toggle}
    />
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, ListRow } from '../../../components';
import { showToast } from '../../../helpers/toast';
import { useSession } from '../../../hooks/useSession';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <ListRow
        danger
        icon="log-out-outline"
        title={t('more.signOut')}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        write
        visible={isAsking}
        title={t('more.signOutTitle')}
        message={t('more.signOutMessage')}
        confirmLabel={t('more.signOut')}
        onConfirm={async () => {
          await signOut();
          showToast(t('more.signedOut'));
        }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseSupportTicketMutation } from '../../../api/support.api';
import { Button, ConfirmSheet } from '../../../components';
import { styles } from './styles';

export function CloseRequest({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const [closeTicket] = useCloseSupportTicketMutation();
  return (
    <>
      <Button
        write
        compact
        variant="soft"
        icon="checkmark-done-outline"
        label={t('support.close')}
        onPress={() => setAsking(true)}
        style={styles.close}
      />
      <ConfirmSheet
        write
        visible={isAsking}
        title={t('support.closeTitle')}
        message={t('support.closeMessage')}
        confirmLabel={t('support.close')}
        cancelLabel={t('support.keepOpen')}
        onConfirm={() => closeTicket({ params: { id } }).unwrap()}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

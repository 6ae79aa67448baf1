import {
  newSupportMessageSchema,
  type SupportTicket,
} from '@arengo/contract/support';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddSupportMessageMutation } from '../../../api/support.api';
import {
  Button,
  DiscardGuard,
  FormError,
  IconButton,
  TextField,
} from '../../../components';
import { growsWithText } from '../../../helpers/growsWithText';
import { useAppForm } from '../../../hooks/useAppForm';
import { useIsOnline } from '../../../hooks/useConnection';
import { useOpenRequest } from '../useOpenRequest';
import { styles } from './styles';

/** If the team closes the request while the person types, their text stays and starts a new one. */
export function MessageBox({
  ticket: { id, topic, status },
}: {
  ticket: SupportTicket;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const openRequest = useOpenRequest();
  const [addMessage] = useAddSupportMessageMutation();
  const isClosed = status === 'closed';
  const form = useAppForm({
    schema: newSupportMessageSchema,
    defaultValues: { body: '' },
    async onSubmit(message): Promise<void> {
      if (isClosed) await openRequest({ ...message, topic });
      else await addMessage({ params: { id }, body: message }).unwrap();
      form.reset({ body: '' });
    },
  });

  if (isClosed && !form.formState.isDirty) {
    return (
      <Button
        write
        variant="soft"
        label={t('support.newRequest')}
        onPress={() => navigation.navigate('NewSupportRequest')}
      />
    );
  }

  const hint = isClosed ? t('support.opensAnother') : undefined;
  return (
    <>
      <FormError message={form.error} />
      <TextField
        multiline
        control={form.control}
        name="body"
        label={t('support.message')}
        hint={isOnline ? hint : t('common.offline.needsConnection')}
        readOnly={form.isBusy}
        style={[styles.input, growsWithText]}
        accessory={
          <IconButton
            icon="send"
            color="primary"
            label={t('support.send')}
            disabled={!isOnline || form.isBusy}
            onPress={form.submit}
          />
        }
      />
      <DiscardGuard when={form.hasUnsavedChanges} />
    </>
  );
}

import {
  newSupportMessageSchema,
  type SupportTicket,
} from '@arengo/contract/support';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAddSupportMessageMutation } from '../../../api/support.api';
import {
  Button,
  DiscardGuard,
  Field,
  FormError,
  MessageInput,
} from '../../../components';
import { useAppForm } from '../../../hooks/useAppForm';
import { useIsOnline } from '../../../hooks/useConnection';
import { useOpenRequest } from '../useOpenRequest';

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
  const { field, fieldState } = useController({
    control: form.control,
    name: 'body',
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
      <Field
        error={fieldState.error?.message}
        hint={isOnline ? hint : t('common.offline.needsConnection')}
      >
        <MessageInput
          label={t('support.message')}
          value={field.value}
          onChangeText={field.onChange}
          readOnly={form.isBusy}
          invalid={fieldState.invalid}
          canSend={isOnline && field.value.trim() !== ''}
          busy={form.isBusy}
          onSend={form.submit}
        />
      </Field>
      <DiscardGuard when={form.hasUnsavedChanges} />
    </>
  );
}

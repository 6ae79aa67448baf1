import {
  LONGEST_SUPPORT_MESSAGE,
  openSupportTicket,
  supportTopicSchema,
} from '@arengo/contract/support';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard, SelectField, TextField } from '../../../components';
import { useAppForm } from '../../../hooks/useAppForm';
import { FormScreen } from '../../accounts/FormScreen';
import { AnswerPromise } from '../AnswerPromise';
import { useOpenRequest } from '../useOpenRequest';

export function NewRequestScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: openSupportTicket.body,
    defaultValues: { topic: undefined, body: '' },
    onSubmit: useOpenRequest(),
  });

  return (
    <FormScreen
      title={t('support.newRequest')}
      form={form}
      submitLabel={t('common.send')}
    >
      <SelectField
        control={form.control}
        name="topic"
        label={t('support.topic')}
        options={supportTopicSchema.options.map((value) => ({
          value,
          label: t(`support.topics.${value}`),
        }))}
      />
      <TextField
        multiline
        control={form.control}
        name="body"
        label={t('support.message')}
        limit={LONGEST_SUPPORT_MESSAGE}
      />
      <AnswerPromise />
      <DiscardGuard when={form.hasUnsavedChanges} />
    </FormScreen>
  );
}

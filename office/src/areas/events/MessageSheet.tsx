import { messageHolders, previewMessage } from '@arengo/contract/events';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useRead, useWrite } from '../../api/hooks';
import { Loaded } from '../../components/states';
import { TextField } from '../../forms/fields';
import { FormSheet } from '../../forms/FormSheet';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useSettled } from '../../forms/useSettled';
import { useTexts } from '../../i18n/language';
import { NoticeSample } from '../../notices/NoticeSample';
import { eventTexts } from './texts';

export function MessageSheet({
  id,
  onClose,
}: {
  id: string;
  onClose(): void;
}): ReactElement {
  const t = useTexts(eventTexts);
  const write = useWrite();
  const form = useSchemaForm(messageHolders.body, { body: '' });
  const draft = {
    body: useSettled(useWatch({ control: form.control, name: 'body' })),
  };
  const canBeSent = messageHolders.body.safeParse(draft).success;
  const preview = useRead(
    previewMessage,
    { params: { id }, body: draft },
    { enabled: canBeSent, placeholderData: keepPreviousData },
  );
  return (
    <FormSheet
      title={t.write}
      hint={t.writeHint}
      submit={t.send}
      done={t.messageSent}
      form={form}
      onSubmit={(body) => write(messageHolders, { params: { id }, body })}
      onClose={onClose}
    >
      <TextField name="body" label={t.message} rows={3} autoFocus />
      {canBeSent && (
        <Loaded query={preview} rows={2}>
          {({ notice }) => <NoticeSample notice={notice} />}
        </Loaded>
      )}
    </FormSheet>
  );
}

import { messageHolders, previewMessage } from '@arengo/contract/events';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useWrite } from '../../api/hooks';
import { Loaded } from '../../components/states';
import { TextField } from '../../forms/fields';
import { FormSheet } from '../../forms/FormSheet';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useSettled } from '../../forms/useSettled';
import { useTexts } from '../../i18n/language';
import { NoticeSample } from '../../notices/NoticeSample';
import { eventTexts } from './texts';
import { useDraftPreview } from './useDraftPreview';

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
  const body = useSettled(useWatch({ control: form.control, name: 'body' }));
  const preview = useDraftPreview(previewMessage, {
    params: { id },
    body: { body },
  });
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
      {preview && (
        <Loaded query={preview} rows={2}>
          {({ notice }) => <NoticeSample notice={notice} />}
        </Loaded>
      )}
    </FormSheet>
  );
}

import { cancelEvent, previewCancellation } from '@arengo/contract/events';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { IoCashOutline } from 'react-icons/io5';
import { useWrite } from '../../api/hooks';
import { Loaded } from '../../components/states';
import { TwoLines } from '../../components/TwoLines';
import { TextField } from '../../forms/fields';
import { FormSheet } from '../../forms/FormSheet';
import { useSchemaForm } from '../../forms/useSchemaForm';
import { useSettled } from '../../forms/useSettled';
import { useTexts } from '../../i18n/language';
import { useFormat } from '../../layout/OfficeContext';
import { NoticeSample } from '../../notices/NoticeSample';
import { eventTexts } from './texts';
import { useDraftPreview } from './useDraftPreview';

export function CancelSheet({
  id,
  onClose,
}: {
  id: string;
  onClose(): void;
}): ReactElement {
  const t = useTexts(eventTexts);
  const format = useFormat();
  const write = useWrite();
  const form = useSchemaForm(cancelEvent.body.required(), { reason: '' });
  const reason = useSettled(
    useWatch({ control: form.control, name: 'reason' }),
  );
  const preview = useDraftPreview(previewCancellation, {
    params: { id },
    body: { reason },
  });
  return (
    <FormSheet
      title={t.cancelTitle}
      hint={t.cancelHint}
      submit={t.cancel}
      done={t.wasCancelled}
      danger
      form={form}
      onSubmit={(body) => write(cancelEvent, { params: { id }, body })}
      onClose={onClose}
    >
      <TextField
        name="reason"
        label={t.reason}
        hint={t.reasonHint}
        rows={2}
        optional
        autoFocus
      />
      {preview && (
        <Loaded query={preview} rows={2}>
          {({ notice, refunds, refund_cents }) => (
            <>
              <NoticeSample notice={notice} />
              {refunds > 0 && (
                <TwoLines
                  icon={IoCashOutline}
                  main={t.refunds(refunds)}
                  detail={t.inAll(format.money(refund_cents))}
                />
              )}
            </>
          )}
        </Loaded>
      )}
    </FormSheet>
  );
}

import { Button, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { useFormState, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { Sheet } from '../components/Sheet';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { DiscardSheet } from './DiscardSheet';
import {
  Form,
  FormButtons,
  type FormButtonsProps,
  type FormProps,
} from './Form';
import { LeaveGuard } from './LeaveGuard';
import { useSchemaForm } from './useSchemaForm';

interface SheetWording extends FormButtonsProps {
  title: string;
  hint?: string;
  /** The toast once it has worked. */
  done: string;
  onClose(): void;
}

export function FormSheet<Typed extends FieldValues, Value>({
  title,
  hint,
  submit,
  danger,
  done,
  onClose,
  onSubmit,
  children,
  ...editing
}: SheetWording & FormProps<Typed, Value>): ReactElement {
  const t = useTexts(commonTexts);
  const notify = useNotify();
  const { isDirty, isSubmitting } = useFormState({
    control: editing.form.control,
  });
  const [isAsking, setAsking] = useState(false);

  function leave(): void {
    if (isSubmitting) return;
    if (isDirty) setAsking(true);
    else onClose();
  }

  async function finish(values: Value): Promise<void> {
    await onSubmit(values);
    notify(done);
    onClose();
  }

  return (
    <Sheet title={title} onClose={leave}>
      {hint && <Typography color="textSecondary">{hint}</Typography>}
      <Form {...editing} onSubmit={finish}>
        {children}
        <FormButtons submit={submit} danger={danger}>
          <Button color="secondary" onClick={leave}>
            {t.goBack}
          </Button>
        </FormButtons>
      </Form>
      {isDirty && <LeaveGuard />}
      {isAsking && (
        <DiscardSheet onStay={() => setAsking(false)} onDiscard={onClose} />
      )}
    </Sheet>
  );
}

const NO_FIELDS = z.object({});

/** A question before an act that needs nothing typed. */
export function ConfirmSheet(
  props: SheetWording & { onSubmit(): Promise<unknown> },
): ReactElement {
  return <FormSheet form={useSchemaForm(NO_FIELDS, {})} {...props} />;
}

import { Button, Stack } from '@mui/material';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useFormState, type FieldValues } from 'react-hook-form';
import { Callout } from '../components/Callout';
import { ButtonRow } from '../components/ButtonRow';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { showFailure, type SchemaForm } from './useSchemaForm';
import { TheirChanges } from './useSharedEdit';

function ConflictNotice({ theirs }: { theirs: FieldValues }): ReactElement {
  const t = useTexts(commonTexts);
  const notice = useRef<HTMLDivElement>(null);
  useEffect(
    () => void notice.current?.scrollIntoView({ block: 'center' }),
    [theirs],
  );
  return (
    <div ref={notice}>
      <Callout tone="warn" title={t.conflictTitle}>
        {t.conflictHint}
      </Callout>
    </div>
  );
}

export interface FormProps<Typed extends FieldValues, Value> {
  form: SchemaForm<Typed, Value>;
  onSubmit(values: Value): Promise<unknown>;
  /** These two come from `useSharedEdit`. */
  theirs?: FieldValues;
  onFailure?(failure: Error): unknown;
  children?: ReactNode;
}

export function Form<Typed extends FieldValues, Value>({
  form,
  onSubmit,
  theirs,
  onFailure = (failure) => showFailure(form, failure),
  children,
}: FormProps<Typed, Value>): ReactElement {
  return (
    <FormProvider {...form}>
      <Stack
        component="form"
        noValidate
        spacing={2.5}
        onSubmit={form.handleSubmit((values) =>
          onSubmit(values).catch(onFailure),
        )}
      >
        {theirs && <ConflictNotice theirs={theirs} />}
        <TheirChanges value={theirs}>{children}</TheirChanges>
      </Stack>
    </FormProvider>
  );
}

export interface FormButtonsProps {
  submit: string;
  /** For what can't be undone. */
  danger?: boolean;

  /** Stands before the main button, which without it fills the row. */
  children?: ReactNode;
}

export function FormButtons({
  submit,
  danger,
  children,
}: FormButtonsProps): ReactElement {
  const { errors, isSubmitting } = useFormState();
  return (
    <Stack spacing={1.5}>
      {errors.root && <Callout tone="bad">{errors.root.message}</Callout>}
      <ButtonRow>
        {children}
        <Button
          type="submit"
          color={danger ? 'error' : 'primary'}
          fullWidth={!children}
          loading={isSubmitting}
        >
          {submit}
        </Button>
      </ButtonRow>
    </Stack>
  );
}

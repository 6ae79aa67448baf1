import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { Button, FormError, Screen } from '../../components';
import type { AppForm } from '../../hooks/useAppForm';

interface Props<Typed extends FieldValues, Tidied> {
  title: string;
  form: AppForm<Typed, Tidied>;
  submitLabel: string;
  disabled?: boolean;
  children: ReactNode;
}

/** A form whose button, and any failure of it, stay in view above the keyboard. */
export function FormScreen<Typed extends FieldValues, Tidied>({
  title,
  form,
  submitLabel,
  disabled,
  children,
}: Props<Typed, Tidied>): ReactElement {
  return (
    <Screen
      title={title}
      footer={
        <>
          <FormError message={form.error} />
          <Button
            write
            label={submitLabel}
            busy={form.isBusy}
            disabled={disabled}
            onPress={form.submit}
          />
        </>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}

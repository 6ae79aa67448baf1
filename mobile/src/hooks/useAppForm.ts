import { issuesIn } from '@arengo/contract/core';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import type { z } from 'zod';
import { isApiError, messageOf } from '../api/apiError';
import { useBusy } from './useBusy';
import { useLanguage } from './useLanguage';

interface Options<Typed extends FieldValues, Tidied> {
  schema: z.ZodType<Tidied, Typed>;
  defaultValues: NoInfer<DefaultValues<Typed>>;
  /** Let it reject: the form shows the reason and keeps what was typed. */
  onSubmit(values: Tidied): unknown;
}

export interface AppForm<
  Typed extends FieldValues,
  Tidied,
> extends UseFormReturn<Typed, unknown, Tidied> {
  submit(): void;
  isBusy: boolean;
  /** A failure that belongs to no field. */
  error: string | undefined;
  hasUnsavedChanges: boolean;
}

/** A tick box or a date takes no focus, and iOS has no live regions, so its fault would go unheard. */
function announce(fault: unknown): void {
  if (typeof fault === 'string')
    AccessibilityInfo.announceForAccessibility(fault);
}

export function useAppForm<Typed extends FieldValues, Tidied>({
  schema,
  defaultValues,
  onSubmit,
}: Options<Typed, Tidied>): AppForm<Typed, Tidied> {
  const form = useForm<Typed, unknown, Tidied>({
    resolver: zodResolver(schema, issuesIn(useLanguage())),
    defaultValues,
  });

  function showFailure(error: unknown): void {
    const refused = Object.entries((isApiError(error) && error.fields) || {});
    const isInForm = ([name]: [string, string]): boolean =>
      get(form.getValues(), name) !== undefined;
    const inForm = refused.filter(isInForm);
    inForm.forEach(([name, message], index) =>
      form.setError(
        name as Path<Typed>,
        { message },
        { shouldFocus: index === 0 },
      ),
    );
    const mustWait = isApiError(error) && error.retryAfterSeconds;
    if (inForm.length === 0 || mustWait)
      form.setError('root', { message: messageOf(error) });
    else announce(inForm[0]?.[1]);
  }

  const [submit, isBusy] = useBusy(
    form.handleSubmit(
      async (values) => {
        try {
          await onSubmit(values);
          form.reset(form.getValues(), { keepErrors: true });
        } catch (error) {
          showFailure(error);
        }
      },
      (faults) => announce(Object.values(faults)[0]?.message),
    ),
  );

  const { errors, isDirty } = form.formState;
  return {
    ...form,
    submit,
    isBusy,
    error: errors.root?.message,
    hasUnsavedChanges: isDirty && !isBusy,
  };
}

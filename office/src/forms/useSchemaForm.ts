import { issuesIn, problems } from '@arengo/contract/core';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, isProblem } from '../api/ApiError';
import { commonTexts } from '../i18n/commonTexts';
import { currentLanguage, useLanguage } from '../i18n/language';

export type SchemaForm<Typed extends FieldValues, Value> = UseFormReturn<
  Typed,
  unknown,
  Value
>;

export function useSchemaForm<Typed extends FieldValues, Value>(
  schema: z.ZodType<Value, Typed>,
  defaultValues: NoInfer<DefaultValues<Typed>>,
): SchemaForm<Typed, Value> {
  return useForm({
    defaultValues,
    resolver: zodResolver(schema, issuesIn(useLanguage())),
  });
}

/** Puts the server's words under the fields that they name, and any others above the form's buttons. */
export function showFailure<Typed extends FieldValues, Value>(
  form: SchemaForm<Typed, Value>,
  failure: Error,
): void {
  if (isProblem(failure, problems.session_invalid)) {
    return form.setError('root', {
      message: commonTexts[currentLanguage()].notSavedYet,
    });
  }
  const faults = Object.entries(
    failure instanceof ApiError ? failure.fields : {},
  );
  const inForm = faults.filter(([name]) => name in form.getValues());
  inForm.forEach(([name, message], index) =>
    form.setError(
      name as Path<Typed>,
      { message },
      { shouldFocus: index === 0 },
    ),
  );
  if (inForm.length === 0) {
    form.setError('root', {
      message: [failure.message, ...faults.map(([, text]) => text)].join(' '),
    });
  }
}

import { problems } from '@arengo/contract/core';
import { createContext, useState } from 'react';
import type { DefaultValues, FieldValues, Path } from 'react-hook-form';
import type { z } from 'zod';
import { isProblem } from '../api/ApiError';
import { showFailure, useSchemaForm, type SchemaForm } from './useSchemaForm';

/** The fields that another editor changed, with their values. */
export const TheirChanges = createContext<FieldValues | undefined>(undefined);

interface SharedRecord<Saved, Typed, Value> {
  record: Saved;
  schema: z.ZodType<Value, Typed>;
  toForm(record: Saved): NoInfer<Typed>;
  reload(): Promise<Saved>;
}

interface SharedEdit<Saved, Typed extends FieldValues, Value> {
  form: SchemaForm<Typed, Value>;
  theirs: FieldValues | undefined;
  /** Only what this editor changed, and the version that they saw. */
  changesIn(values: Value): Partial<Value> & { version: number };
  onFailure(failure: Error): Promise<void>;
  /** For a form that stays open after saving. */
  continueFrom(saved: Saved): void;
}

function differing<Typed extends FieldValues>(
  before: Typed,
  after: Typed,
): Path<Typed>[] {
  return (Object.keys(after) as Path<Typed>[]).filter(
    (name) => before[name] !== after[name],
  );
}

const pick = (values: FieldValues, names: string[]): FieldValues =>
  Object.fromEntries(names.map((name) => [name, values[name]]));

export function changesFrom(
  before: FieldValues,
  after: FieldValues,
): FieldValues {
  return pick(after, differing(before, after));
}

/**
 * A form over a record that others may be editing. When someone saved first, it
 * takes their values for untouched fields, keeps what was typed, and shows both.
 */
export function useSharedEdit<
  Saved extends { version: number },
  Typed extends FieldValues,
  Value extends FieldValues,
>({
  record,
  schema,
  toForm,
  reload,
}: SharedRecord<Saved, Typed, Value>): SharedEdit<Saved, Typed, Value> {
  // Held apart from `record`, whose refresh in the background would hide the other edit.
  const [seen, setSeen] = useState({
    version: record.version,
    values: toForm(record),
  });
  const [theirs, setTheirs] = useState<FieldValues>();
  const form = useSchemaForm(schema, seen.values as DefaultValues<Typed>);

  function startFrom(saved: Saved): void {
    const values = toForm(saved);
    form.reset(values);
    setSeen({ version: saved.version, values });
  }

  function mergeWith(latest: Saved): void {
    const typed = form.getValues();
    startFrom(latest);
    for (const name of differing(seen.values, typed))
      form.setValue(name, typed[name], { shouldDirty: true });
    setTheirs(changesFrom(seen.values, toForm(latest)));
  }

  return {
    form,
    theirs,
    changesIn: (values) => ({
      ...(pick(
        values,
        differing(seen.values, form.getValues()),
      ) as Partial<Value>),
      version: seen.version,
    }),
    continueFrom(saved) {
      startFrom(saved);
      setTheirs(undefined);
    },
    async onFailure(failure) {
      if (!isProblem(failure, problems.edited_meanwhile))
        return showFailure(form, failure);
      return reload().then(mergeWith, (lost: Error) => showFailure(form, lost));
    },
  };
}

import { Button, Stack, Typography } from '@mui/material';
import { use, useId, type ReactElement, type ReactNode } from 'react';
import { useController, type ControllerRenderProps } from 'react-hook-form';
import { Callout } from '../components/Callout';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { colors, tones } from '../theme/tokens';
import { TheirChanges } from './useSharedEdit';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  optional?: boolean;
}

interface TheirChangeProps {
  field: ControllerRenderProps;
  /** Words a value, where it is not its own text. */
  describe?(value: string): string | undefined;
}

export function TheirChange({
  field,
  describe = String,
}: TheirChangeProps): ReactNode {
  const t = useTexts(commonTexts);
  const theirs = use(TheirChanges)?.[field.name];
  if (theirs === undefined) return null;
  if (theirs === field.value) {
    return (
      <Typography variant="subtitle2" sx={{ color: tones.warn.ink }}>
        {t.theyChanged}
      </Typography>
    );
  }
  return (
    <Callout
      tone="warn"
      action={
        <Button
          variant="text"
          color="inherit"
          size="small"
          onClick={() => field.onChange(theirs)}
        >
          {t.takeTheirs}
        </Button>
      }
    >
      {t.theyWrote} <b>{theirs === '' ? t.emptyValue : describe(theirs)}</b>
    </Callout>
  );
}

interface Control {
  field: ControllerRenderProps;
  id: string;
  error: boolean;
  describedBy: string;
}

interface FieldFrameProps
  extends FieldProps, Pick<TheirChangeProps, 'describe'> {
  children(control: Control): ReactNode;
}

/** A control with its label above, and its hint or error below. */
export function Field({
  name,
  label,
  hint,
  optional,
  describe,
  children,
}: FieldFrameProps): ReactElement {
  const t = useTexts(commonTexts);
  const id = useId();
  const {
    field,
    fieldState: { error },
  } = useController({ name });
  const describedBy = `${id}-note`;
  return (
    <Stack spacing={0.75}>
      <Typography component="label" htmlFor={id} variant="subtitle2">
        {label}
        {optional && (
          <Typography
            component="span"
            variant="body2"
            sx={{ color: colors.muted, lineHeight: 1 }}
          >{` (${t.optional})`}</Typography>
        )}
      </Typography>
      {children({ field, id, error: Boolean(error), describedBy })}
      {(error ?? hint) && (
        <Typography
          id={describedBy}
          role={error && 'alert'}
          variant="body2"
          sx={{ color: error ? tones.bad.ink : colors.muted }}
        >
          {error?.message ?? hint}
        </Typography>
      )}
      <TheirChange field={field} describe={describe} />
    </Stack>
  );
}

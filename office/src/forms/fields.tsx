import {
  FormControlLabel,
  InputAdornment,
  NativeSelect,
  OutlinedInput,
  Stack,
  Switch,
} from '@mui/material';
import type { InputHTMLAttributes, ReactElement, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { IoChevronDown } from 'react-icons/io5';
import { TwoLines } from '../components/TwoLines';
import { commonTexts } from '../i18n/commonTexts';
import { useTexts } from '../i18n/language';
import { useFormat } from '../layout/OfficeContext';
import { Field, TheirChange, type FieldProps } from './Field';

// With no maximum the browser waits for a year of six digits.
const LAST_DAY = '9999-12-31';

interface TextFieldProps
  extends
    FieldProps,
    Pick<
      InputHTMLAttributes<never>,
      'type' | 'inputMode' | 'autoComplete' | 'autoFocus' | 'max'
    > {
  /** Makes it a box of at least this many lines. */
  rows?: number;
  before?: ReactNode;
  after?: ReactNode;
  describe?(value: string): string;
  beforeChange?(value: string): void;
}

export function TextField({
  type,
  inputMode,
  autoComplete = 'off',
  autoFocus,
  max,
  rows,
  before,
  after,
  beforeChange,
  ...frame
}: TextFieldProps): ReactElement {
  return (
    <Field {...frame}>
      {({ field: { ref, ...field }, describedBy, ...state }) => (
        <OutlinedInput
          {...field}
          {...state}
          onChange={({ target }) => {
            beforeChange?.(target.value);
            field.onChange(target.value);
          }}
          inputRef={ref}
          type={type}
          autoComplete={autoComplete}
          autoFocus={autoFocus}
          multiline={rows !== undefined}
          minRows={rows}
          startAdornment={
            before && (
              <InputAdornment position="start" sx={{ mr: -1 }}>
                {before}
              </InputAdornment>
            )
          }
          endAdornment={after}
          inputProps={{ inputMode, max, 'aria-describedby': describedBy }}
        />
      )}
    </Field>
  );
}

/** Goes with the `typedEuros` schema. */
export function MoneyField(props: FieldProps): ReactElement {
  return <TextField {...props} inputMode="decimal" before="€" />;
}

/** The browser orders day and month by its own language, so the date is said again in words. */
function DateField({
  describe,
  ...props
}: TextFieldProps & { describe(value: string): string }): ReactElement {
  const typed = useWatch({ name: props.name });
  return (
    <TextField
      {...props}
      describe={describe}
      hint={typed ? describe(typed) : undefined}
    />
  );
}

/** Goes with the `typedTime` schema. */
export function TimeField(
  props: FieldProps & Pick<TextFieldProps, 'beforeChange'>,
): ReactElement {
  const format = useFormat();
  return (
    <DateField
      {...props}
      type="datetime-local"
      max={`${LAST_DAY}T23:59`}
      describe={(wall) => format.day(`${wall}Z`, 'weekdayDateTime')}
    />
  );
}

export function DayField(props: FieldProps): ReactElement {
  const format = useFormat();
  return (
    <DateField {...props} type="date" max={LAST_DAY} describe={format.day} />
  );
}

export function SelectField({
  options,
  ...frame
}: FieldProps & { options: Record<string, string> }): ReactElement {
  const t = useTexts(commonTexts);
  return (
    <Field {...frame} describe={(value) => options[value]}>
      {({ field: { ref, value = '', ...field }, describedBy, ...state }) => (
        <NativeSelect
          {...field}
          value={value}
          variant="outlined"
          input={<OutlinedInput {...state} inputRef={ref} />}
          IconComponent={({ className }) => (
            <IoChevronDown
              className={className}
              style={{ right: 14 }}
              aria-hidden
            />
          )}
          inputProps={{ 'aria-describedby': describedBy }}
        >
          {value === '' && <option value="">{t.choose}</option>}
          {Object.entries(options).map(([option, name]) => (
            <option key={option} value={option}>
              {name}
            </option>
          ))}
        </NativeSelect>
      )}
    </Field>
  );
}

export function SwitchField({ name, label, hint }: FieldProps): ReactElement {
  const t = useTexts(commonTexts);
  const { field } = useController({ name });
  return (
    <Stack spacing={0.75}>
      <FormControlLabel
        label={<TwoLines main={label} detail={hint} />}
        labelPlacement="start"
        disableTypography
        control={
          <Switch
            checked={field.value}
            onChange={(_change, isOn) => field.onChange(isOn)}
          />
        }
        sx={{ ml: 0, mr: -1, gap: 2, justifyContent: 'space-between' }}
      />
      <TheirChange field={field} describe={(isOn) => (isOn ? t.on : t.off)} />
    </Stack>
  );
}

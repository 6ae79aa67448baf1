import { CODE_DIGITS } from '@arengo/contract/accounts';
import { Box, IconButton, styled } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { IoEyeOffOutline, IoEyeOutline } from 'react-icons/io5';
import { Field, type FieldProps } from '../forms/Field';
import { TextField } from '../forms/fields';
import { useTexts } from '../i18n/language';
import { colors, fontSizes, radii, tones } from '../theme/tokens';
import { signInTexts } from './texts';

export function PasswordField(
  props: Omit<FieldProps, 'name'> & { autoComplete: string },
): ReactElement {
  const t = useTexts(signInTexts);
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      {...props}
      name="password"
      type={isShown ? 'text' : 'password'}
      after={
        <IconButton
          edge="end"
          aria-label={t.reveal}
          aria-pressed={isShown}
          onClick={() => setShown(!isShown)}
        >
          {isShown ? <IoEyeOffOutline /> : <IoEyeOutline />}
        </IconButton>
      }
    />
  );
}

const DigitBox = styled('span')({
  flex: 1,
  display: 'grid',
  placeItems: 'center',
  height: 60,
  border: '1px solid',
  borderRadius: radii.input,
  backgroundColor: colors.fill,
  color: colors.primary,
  fontSize: fontSizes.title,
  fontWeight: 700,
});

const UnseenInput = styled('input')({
  position: 'absolute',
  inset: 0,
  width: '100%',
  opacity: 0,
  fontSize: fontSizes.body,
  '&:focus ~ [data-next=true]': {
    outline: `2px solid ${colors.primary}`,
    outlineOffset: -1,
  },
});

/** A box per digit, drawn under one real input so that pasting and autofill work. */
export function CodeField(): ReactElement {
  const t = useTexts(signInTexts);
  return (
    <Field name="code" label={t.code}>
      {({ field, id, error, describedBy }) => (
        <Box sx={{ position: 'relative', display: 'flex', gap: 1 }}>
          <UnseenInput
            {...field}
            id={id}
            onChange={({ target }) =>
              field.onChange(
                target.value.replace(/\D/g, '').slice(-CODE_DIGITS),
              )
            }
            autoFocus
            inputMode="numeric"
            autoComplete="one-time-code"
            aria-invalid={error}
            aria-describedby={describedBy}
          />
          {Array.from({ length: CODE_DIGITS }, (_, place) => (
            <DigitBox
              key={place}
              aria-hidden
              data-next={
                place === Math.min(field.value.length, CODE_DIGITS - 1)
              }
              sx={{ borderColor: error ? tones.bad.ink : colors.border }}
            >
              {field.value[place]}
            </DigitBox>
          ))}
        </Box>
      )}
    </Field>
  );
}

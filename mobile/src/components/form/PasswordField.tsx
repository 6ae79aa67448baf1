import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues, Tidied>(
  props: TextFieldProps<Values, Tidied>,
): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setRevealed] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!isRevealed}
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="muted"
          label={t(
            isRevealed
              ? 'common.form.hidePassword'
              : 'common.form.showPassword',
          )}
          onPress={() => setRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

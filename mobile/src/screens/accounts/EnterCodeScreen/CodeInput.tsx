import { CODE_DIGITS } from '@arengo/contract/accounts';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Field, inputStyles, Text } from '../../../components';
import { codeAfterEdit } from '../../../utils/codeAfterEdit';
import { styles } from './styles';

interface Props {
  ref: Ref<TextInput>;
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** The boxes are a picture of one real input that lies over them, so paste, autofill and screen readers all work. */
export function CodeInput({ ref, code, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const caret = Math.min(code.length, CODE_DIGITS - 1);

  return (
    <Field label={t('accounts.code.label')} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_DIGITS }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.box,
                error !== undefined && styles.refused,
                isFocused && index === caret && inputStyles.focused,
              ]}
            >
              <Text variant="title" color="primary">
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          autoFocus
          aria-label={t('accounts.code.label')}
          aria-invalid={error !== undefined}
          accessibilityHint={error}
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          onChangeText={(text) => onChange(codeAfterEdit(code, text))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

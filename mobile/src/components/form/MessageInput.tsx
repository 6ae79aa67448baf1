import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import {
  colors,
  radius,
  spacing,
  TOUCH_TARGET,
  typography,
} from '../../constants';
import { growsWithText } from '../../helpers/growsWithText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../controls/Touchable';
import { inputStyles } from './Field';

interface Props extends Pick<
  TextInputProps,
  'value' | 'onChangeText' | 'readOnly'
> {
  label: string;
  invalid: boolean;
  canSend: boolean;
  busy: boolean;
  onSend: () => unknown;
}

/** The box at the foot of a conversation, with its Send button. */
export function MessageInput({
  label,
  invalid,
  canSend,
  busy,
  onSend,
  ...input
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);

  return (
    <View style={styles.row}>
      <TextInput
        multiline
        aria-label={label}
        aria-invalid={invalid}
        placeholder={label}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[
          inputStyles.box,
          styles.input,
          growsWithText,
          isFocused && inputStyles.focused,
          invalid && inputStyles.invalid,
        ]}
        {...input}
      />
      <Touchable
        aria-label={t('common.send')}
        aria-busy={busy}
        disabled={!canSend || busy}
        onPress={onSend}
        style={[styles.send, !canSend && styles.unavailable]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colors.white} />
        ) : (
          <Icon name="arrow-up" size={24} color="white" />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    ...typography.body,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: radius.large,
    color: colors.text,
  },
  send: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  unavailable: { opacity: 0.45 },
});

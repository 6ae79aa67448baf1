import { SHORTEST_PASSWORD } from '@arengo/contract/accounts';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { PasswordField, TextField } from '../../components';
import { spacing } from '../../constants';

// The inputs that several forms share. Each needs a FormProvider around it.

type Props = TextInputProps & { name?: string; label?: string; hint?: string };

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** Makes the keyboard's return key move on, without the keyboard closing in between. */
export function returnKeyMoves(toNextField: () => void): TextInputProps {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: toNextField,
  };
}

export function returnKeySubmits(submit: () => void): TextInputProps {
  return { enterKeyHint: 'send', onSubmitEditing: submit };
}

export function EmailField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      control={useFormContext().control}
      name="email"
      label={t('accounts.fields.email')}
      inputMode="email"
      autoComplete="email"
      {...VERBATIM}
      {...props}
    />
  );
}

export function UsernameField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      control={useFormContext().control}
      name="username"
      label={t('accounts.fields.username')}
      hint={t('accounts.fields.usernameHint')}
      autoComplete="username"
      {...VERBATIM}
      {...props}
    />
  );
}

export function NewPasswordField(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      control={useFormContext().control}
      name="password"
      label={t('accounts.fields.newPassword')}
      hint={t('accounts.fields.passwordHint', { shortest: SHORTEST_PASSWORD })}
      autoComplete="new-password"
      passwordRules={`minlength: ${SHORTEST_PASSWORD};`}
      {...props}
    />
  );
}

/** First and last name, for a form whose next field is the username. */
export function NameFields(): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext();
  return (
    <View style={styles.names}>
      <View style={styles.name}>
        <TextField
          control={control}
          name="first_name"
          label={t('accounts.fields.firstName')}
          autoComplete="given-name"
          autoCapitalize="words"
          autoCorrect={false}
          {...returnKeyMoves(() => setFocus('last_name'))}
        />
      </View>
      <View style={styles.name}>
        <TextField
          control={control}
          name="last_name"
          label={t('accounts.fields.lastName')}
          autoComplete="family-name"
          autoCapitalize="words"
          autoCorrect={false}
          {...returnKeyMoves(() => setFocus('username'))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  name: { flexGrow: 1, flexBasis: 150 },
});

import { register } from '@arengo/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useRegisterMutation } from '../../../api/accounts.api';
import { awaitedCode } from '../../../helpers/awaitedCode';
import { useAppForm } from '../../../hooks/useAppForm';
import type { ScreenProps } from '../../../navigations/params';
import {
  EmailField,
  NameFields,
  NewPasswordField,
  returnKeyMoves,
  UsernameField,
} from '../AccountFields';
import { BLANK_ACCOUNT, NewAccountForm } from '../NewAccountForm';

export function RegisterScreen({
  navigation,
}: ScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation();
  const [send] = useRegisterMutation();
  const form = useAppForm({
    schema: register.body,
    defaultValues: { ...BLANK_ACCOUNT, email: '', password: '' },
    async onSubmit(body) {
      // The code's screen makes room only for a keyboard that opens after it.
      Keyboard.dismiss();
      await awaitedCode.remember({
        ...(await send({ body }).unwrap()),
        purpose: 'verify',
        email: body.email,
        username: body.username,
      });
      navigation.navigate('EnterCode');
    },
  });

  return (
    <NewAccountForm form={form}>
      <NameFields />
      <UsernameField {...returnKeyMoves(() => form.setFocus('email'))} />
      <EmailField
        hint={t('accounts.register.emailHint')}
        {...returnKeyMoves(() => form.setFocus('password'))}
      />
      <NewPasswordField label={t('accounts.fields.password')} />
    </NewAccountForm>
  );
}

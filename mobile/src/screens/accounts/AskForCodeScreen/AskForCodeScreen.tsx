import { addressSchema } from '@arengo/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Introduction } from '../../../components';
import { useAppForm } from '../../../hooks/useAppForm';
import type { ScreenProps } from '../../../navigations/params';
import { EmailField, returnKeySubmits } from '../AccountFields';
import { FormScreen } from '../FormScreen';
import { useSendCode } from '../useSendCode';

export function AskForCodeScreen({
  route,
  navigation,
}: ScreenProps<'CodeSignIn' | 'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const purpose = route.name === 'ForgotPassword' ? 'reset' : 'signIn';
  const sendCode = useSendCode();
  const form = useAppForm({
    schema: addressSchema,
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await sendCode({ purpose, email });
      navigation.navigate('EnterCode');
    },
  });

  return (
    <FormScreen
      title={t(`accounts.askForCode.${purpose}.title`)}
      form={form}
      submitLabel={t('accounts.askForCode.send')}
    >
      <Introduction
        heading={t(`accounts.askForCode.${purpose}.heading`)}
        lead={t(`accounts.askForCode.${purpose}.lead`)}
      />
      <EmailField autoFocus {...returnKeySubmits(form.submit)} />
    </FormScreen>
  );
}

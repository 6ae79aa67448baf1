import { newAccountSchema } from '@arengo/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegisterWithAppleMutation } from '../../../api/accounts.api';
import { Introduction } from '../../../components';
import { showToast } from '../../../helpers/toast';
import { useAppForm } from '../../../hooks/useAppForm';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigations/params';
import { NameFields, UsernameField } from '../AccountFields';
import { BLANK_ACCOUNT, NewAccountForm } from '../NewAccountForm';
import { useAppleSignUpToken } from '../useAppleSignIn';

export function AppleRegisterScreen({
  route,
}: ScreenProps<'AppleRegister'>): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const sign_up_token = useAppleSignUpToken();
  const [send] = useRegisterWithAppleMutation();
  const form = useAppForm({
    schema: newAccountSchema,
    defaultValues: { ...BLANK_ACCOUNT, ...route.params },
    async onSubmit(account) {
      signIn(await send({ body: { ...account, sign_up_token } }).unwrap());
      showToast(t('accounts.register.greeting', { name: account.first_name }));
    },
  });

  return (
    <NewAccountForm form={form}>
      <Introduction
        heading={t('accounts.register.appleHeading')}
        lead={t('accounts.register.appleLead')}
      />
      <NameFields />
      <UsernameField />
    </NewAccountForm>
  );
}

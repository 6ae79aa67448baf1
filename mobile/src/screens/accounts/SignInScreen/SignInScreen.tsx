import { signInWithPassword } from '@arengo/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignInWithPasswordMutation } from '../../../api/accounts.api';
import { Introduction, PasswordField } from '../../../components';
import { useAppForm } from '../../../hooks/useAppForm';
import { useSession } from '../../../hooks/useSession';
import { EmailField, returnKeyMoves, returnKeySubmits } from '../AccountFields';
import { FormScreen } from '../FormScreen';
import { RecoveryLinks } from '../RecoveryLinks';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const [send] = useSignInWithPasswordMutation();
  const form = useAppForm({
    schema: signInWithPassword.body,
    defaultValues: { login: '', password: '' },
    onSubmit: async (body) => signIn(await send({ body }).unwrap()),
  });

  return (
    <FormScreen
      title={t('common.signIn')}
      form={form}
      submitLabel={t('common.signIn')}
    >
      <Introduction
        heading={t('accounts.signIn.heading')}
        lead={t('accounts.signIn.lead')}
      />
      <EmailField
        name="login"
        label={t('accounts.fields.login')}
        autoComplete="username"
        {...returnKeyMoves(() => form.setFocus('password'))}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('accounts.fields.password')}
        {...returnKeySubmits(form.submit)}
      />
      <RecoveryLinks />
    </FormScreen>
  );
}

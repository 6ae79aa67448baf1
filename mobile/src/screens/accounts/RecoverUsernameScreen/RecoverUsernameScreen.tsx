import { addressSchema } from '@arengo/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecoverUsernameMutation } from '../../../api/accounts.api';
import { EmptyState, Introduction, Screen } from '../../../components';
import { useAppForm } from '../../../hooks/useAppForm';
import type { ScreenProps } from '../../../navigations/params';
import { EmailField, returnKeySubmits } from '../AccountFields';
import { FormScreen } from '../FormScreen';

export function RecoverUsernameScreen({
  navigation,
}: ScreenProps<'RecoverUsername'>): ReactElement {
  const { t } = useTranslation();
  const [recover, { isSuccess }] = useRecoverUsernameMutation();
  const form = useAppForm({
    schema: addressSchema,
    defaultValues: { email: '' },
    onSubmit: (body) => recover({ body }).unwrap(),
  });

  return isSuccess ? (
    <Screen title={t('accounts.recover.title')}>
      <EmptyState
        icon="mail-unread-outline"
        title={t('accounts.code.heading')}
        message={t('accounts.recover.sent')}
        action={{
          label: t('common.signIn'),
          onPress: () => navigation.popTo('SignIn'),
        }}
      />
    </Screen>
  ) : (
    <FormScreen
      title={t('accounts.recover.title')}
      form={form}
      submitLabel={t('accounts.recover.submit')}
    >
      <Introduction
        heading={t('accounts.recover.heading')}
        lead={t('accounts.recover.lead')}
      />
      <EmailField autoFocus {...returnKeySubmits(form.submit)} />
    </FormScreen>
  );
}

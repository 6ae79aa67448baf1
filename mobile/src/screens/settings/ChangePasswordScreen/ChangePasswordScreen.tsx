import { changePassword } from '@arengo/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangePasswordMutation } from '../../../api/accounts.api';
import { Panel, PasswordField } from '../../../components';
import { showToast } from '../../../helpers/toast';
import { useAppForm } from '../../../hooks/useAppForm';
import { useUser } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigations/params';
import {
  NewPasswordField,
  returnKeyMoves,
  returnKeySubmits,
} from '../../accounts/AccountFields';
import { FormScreen } from '../../accounts/FormScreen';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const hasPassword = useUser()?.has_password;
  const [send] = useChangePasswordMutation();
  const form = useAppForm({
    schema: changePassword.body,
    defaultValues: {
      current_password: hasPassword ? '' : undefined,
      new_password: '',
    },
    async onSubmit(body) {
      await send({ body }).unwrap();
      showToast(t('settings.password.saved'));
      navigation.popTo('Settings');
    },
  });

  return (
    <FormScreen
      title={t(`settings.password.${hasPassword ? 'change' : 'set'}`)}
      form={form}
      submitLabel={t('common.save')}
    >
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="current_password"
          label={t('settings.password.current')}
          hint={t('settings.password.forgotten')}
          {...returnKeyMoves(() => form.setFocus('new_password'))}
        />
      )}
      <NewPasswordField
        name="new_password"
        {...returnKeySubmits(form.submit)}
      />
      <Panel
        icon="phone-portrait-outline"
        message={t('settings.password.effect')}
      />
    </FormScreen>
  );
}

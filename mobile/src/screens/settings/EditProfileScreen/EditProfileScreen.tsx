import { profileSchema } from '@arengo/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useUpdateMeMutation } from '../../../api/profile.api';
import { DiscardGuard, TextField } from '../../../components';
import { showToast } from '../../../helpers/toast';
import { useAppForm } from '../../../hooks/useAppForm';
import { useUser } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigations/params';
import {
  NameFields,
  returnKeyMoves,
  UsernameField,
} from '../../accounts/AccountFields';
import { FormScreen } from '../../accounts/FormScreen';
import { OnRecord } from './OnRecord';

export function EditProfileScreen({
  navigation,
}: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const [updateMe] = useUpdateMeMutation();
  const form = useAppForm({
    schema: profileSchema,
    defaultValues: {
      first_name: user?.first_name,
      last_name: user?.last_name,
      username: user?.username,
      city: user?.city ?? '',
      phone: user?.phone ?? '',
    },
    async onSubmit(body) {
      await updateMe({ body }).unwrap();
      showToast(t('settings.profile.saved'));
      navigation.popTo('Settings');
    },
  });

  return (
    <FormScreen
      title={t('settings.profile.title')}
      form={form}
      submitLabel={t('common.save')}
    >
      <NameFields />
      <UsernameField {...returnKeyMoves(() => form.setFocus('city'))} />
      <TextField
        control={form.control}
        name="city"
        label={t('settings.profile.city')}
        hint={t('settings.profile.optional')}
        autoCapitalize="words"
        autoComplete={Platform.select({ android: 'postal-address-locality' })}
        textContentType="addressCity"
        {...returnKeyMoves(() => form.setFocus('phone'))}
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('settings.profile.phone')}
        hint={t('settings.profile.optional')}
        inputMode="tel"
        autoComplete="tel"
      />
      {user && <OnRecord user={user} />}
      <DiscardGuard when={form.hasUnsavedChanges} />
    </FormScreen>
  );
}

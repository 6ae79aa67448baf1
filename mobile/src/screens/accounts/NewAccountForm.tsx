import type { Movement } from '@arengo/contract/movement';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  FormProvider,
  useFormContext,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  CheckboxField,
  DiscardGuard,
  FormError,
  Link,
  Panel,
  Screen,
} from '../../components';
import type { AppForm } from '../../hooks/useAppForm';
import { WhenRegistrationOpen } from './WhenRegistrationOpen';

export const BLANK_ACCOUNT = {
  first_name: '',
  last_name: '',
  username: '',
  privacy_consent: false,
  marketing_consent: false,
};

function Consents({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, setValue } = useFormContext();
  const { name, privacy_notice_version } = movement;

  // A tick stands for the notice that was there to read, and not for its successor.
  useEffect(() => {
    setValue('privacy_notice_version', privacy_notice_version);
    setValue('privacy_consent', false);
  }, [privacy_notice_version, setValue]);

  return (
    <>
      <Panel>
        <CheckboxField
          control={control}
          name="privacy_consent"
          label={t('accounts.register.privacyConsent', { movement: name })}
        />
        <Link
          centered
          variant="smallStrong"
          label={t('accounts.register.readNotice')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </Panel>
      <Panel>
        <CheckboxField
          control={control}
          name="marketing_consent"
          label={t('accounts.register.marketingConsent', { movement: name })}
        />
      </Panel>
    </>
  );
}

interface Props<Typed extends FieldValues, Tidied> {
  form: AppForm<Typed, Tidied>;
  /** The fields above the consents. */
  children: ReactNode;
}

/** The button follows the consents, and is not in the footer, so that nobody reaches it without passing them. */
export function NewAccountForm<Typed extends FieldValues, Tidied>({
  form,
  children,
}: Props<Typed, Tidied>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('accounts.register.title')}>
      <WhenRegistrationOpen>
        {(movement) => (
          <FormProvider {...form}>
            {children}
            <Consents movement={movement} />
            <FormError message={form.error} />
            <Button
              write
              label={t('accounts.register.submit')}
              busy={form.isBusy}
              onPress={form.submit}
            />
          </FormProvider>
        )}
      </WhenRegistrationOpen>
      <DiscardGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
}

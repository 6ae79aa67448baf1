import { memberDetailsOn, type Offer } from '@arengo/contract/membership';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useRequestMembershipMutation } from '../../../api/membership.api';
import {
  Button,
  DiscardGuard,
  Field,
  FormError,
  Screen,
  SectionTitle,
  TextField,
} from '../../../components';
import { useAppForm } from '../../../hooks/useAppForm';
import { useUser } from '../../../hooks/useSession';
import { useToday } from '../../../hooks/useToday';
import { DayInput } from './DayInput';
import { YearChoice } from './YearChoice';

const EARLIEST_BIRTH = '1900-01-01';

export function MembershipForm({
  offers,
}: {
  offers: [Offer, ...Offer[]];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const today = useToday();
  const [requestMembership] = useRequestMembershipMutation();
  const [year, setYear] = useState<number>();
  const chosen = offers.find((offer) => offer.year === year) ?? offers[0];

  const { control, ...form } = useAppForm({
    schema: memberDetailsOn(today),
    defaultValues: {
      birth_date: user?.birth_date ?? '',
      city: user?.city ?? '',
      tax_code: user?.tax_code ?? '',
      phone: user?.phone ?? '',
    },
    async onSubmit(details) {
      const { id } = await requestMembership({
        body: { ...details, year: chosen.year },
      }).unwrap();
      navigation.navigate('Payment', { purpose: 'membership', id });
    },
  });

  return (
    <Screen
      title={t('membership.title')}
      footer={
        <>
          <FormError message={form.error} />
          <Button
            write
            label={t('membership.form.continue')}
            busy={form.isBusy}
            onPress={form.submit}
          />
        </>
      }
    >
      <YearChoice offers={offers} chosen={chosen} onChoose={setYear} />
      <SectionTitle>{t('membership.form.confirmDetails')}</SectionTitle>
      <Controller
        control={control}
        name="birth_date"
        render={({ field, fieldState }) => (
          <Field
            label={t('membership.form.birthDate')}
            error={fieldState.error?.message}
          >
            <DayInput
              label={t('membership.form.birthDate')}
              value={field.value}
              earliest={EARLIEST_BIRTH}
              latest={today}
              isInvalid={fieldState.invalid}
              onChange={(day) => {
                field.onChange(day);
                // The tax code is judged against this date.
                if (form.formState.isSubmitted) void form.trigger('tax_code');
              }}
            />
          </Field>
        )}
      />
      <TextField
        control={control}
        name="city"
        label={t('membership.form.city')}
        autoCapitalize="words"
        autoComplete={Platform.select({ android: 'postal-address-locality' })}
        textContentType="addressCity"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('tax_code')}
      />
      <TextField
        control={control}
        name="tax_code"
        label={t('membership.form.taxCode')}
        hint={t('membership.form.taxCodeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('membership.form.phone')}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
      <DiscardGuard when={form.hasUnsavedChanges} />
    </Screen>
  );
}

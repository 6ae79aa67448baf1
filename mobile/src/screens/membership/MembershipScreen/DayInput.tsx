import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import {
  Button,
  Icon,
  inputStyles,
  Sheet,
  Text,
  Touchable,
} from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useLanguage } from '../../../hooks/useLanguage';
import { styles } from './styles';

/** Days are `YYYY-MM-DD`, and an empty value is none. */
export interface DayInputProps {
  label: string;
  value: string;
  earliest: string;
  latest: string;
  isInvalid: boolean;
  onChange(day: string): void;
}

// The pickers deal in instants. Fixing their zone keeps the phone's, and its old summer times, out of it.
const ZONE = 'GMT';
const noonOf = (day: string): Date => new Date(`${day}T12:00:00Z`);
const dayAt = (date: Date): string => date.toISOString().slice(0, 10);
const STARTING_DAY = '1975-06-15';

export function DayInput({
  label,
  value,
  earliest,
  latest,
  isInvalid,
  onChange,
}: DayInputProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const [onWheels, setOnWheels] = useState<string>();
  const shown = value ? format.day(value) : t('membership.form.chooseDate');
  // Given a maximum alone, Android stops at 1970.
  const bounds = {
    minimumDate: noonOf(earliest),
    maximumDate: noonOf(latest),
    timeZoneName: ZONE,
  };

  function open(): void {
    Keyboard.dismiss();
    const day = value || STARTING_DAY;
    if (Platform.OS !== 'android') return setOnWheels(day);
    DateTimePickerAndroid.open({
      ...bounds,
      value: noonOf(day),
      startOnYearSelection: true,
      onValueChange: (_event, date) => onChange(dayAt(date)),
    });
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={shown}
        onPress={open}
        style={[
          inputStyles.box,
          styles.dateBox,
          isInvalid && inputStyles.invalid,
        ]}
      >
        <Text color={value ? 'text' : 'muted'} style={styles.date}>
          {shown}
        </Text>
        <Icon name="calendar-outline" color="text" />
      </Touchable>
      {onWheels ? (
        <Sheet
          visible
          title={label}
          onClose={() => setOnWheels(undefined)}
          footer={
            <Button
              label={t('membership.form.done')}
              onPress={() => {
                onChange(onWheels);
                setOnWheels(undefined);
              }}
            />
          }
        >
          <DateTimePicker
            {...bounds}
            value={noonOf(onWheels)}
            display="spinner"
            themeVariant="light"
            locale={language === 'it' ? 'it-IT' : 'en-GB'}
            onValueChange={(_event, date) => setOnWheels(dayAt(date))}
            style={styles.wheels}
          />
        </Sheet>
      ) : null}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import type { PartProps } from './PartProps';
import { styles } from './styles';
import { useMainAction } from './useMainAction';

export function BookingBar({ event, booking }: PartProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const action = useMainAction(event.id, booking);
  const { price_cents } = booking.ticket ?? event;

  return (
    <View style={styles.bar}>
      <View accessible style={styles.price}>
        <Text variant="small" color="textSoft">
          {t('events.price')}
        </Text>
        <Text variant="heading" color="primary">
          {price_cents ? format.money(price_cents) : t('events.free')}
        </Text>
      </View>
      <Button {...action} style={styles.action} />
    </View>
  );
}

import type { DoorEntry } from '@arengo/contract/door';
import { ticketReference } from '@arengo/contract/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { rowStyles } from '../rowStyles';

interface Props {
  entry: DoorEntry;
  disabled: boolean;
  onCheckIn(): unknown;
}

export function MatchRow({ entry, disabled, onCheckIn }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { name, status, checked_in_at } = entry;

  return (
    <View role="listitem" style={[rowStyles.row, rowStyles.ruled]}>
      <View accessible style={rowStyles.words}>
        <Text variant="bodyStrong">{name}</Text>
        <View style={rowStyles.details}>
          <Text variant="small" color="textSoft">
            {t('door.reference', {
              reference: ticketReference(entry.ticket_id),
            })}
          </Text>
          {status === 'checked_in' && checked_in_at && (
            <Badge
              tone="good"
              label={t('door.checkedInAt', {
                time: format.instant(checked_in_at, 'time'),
              })}
            />
          )}
          {status === 'pending_payment' && (
            <Badge tone="warn" label={t('door.results.not_paid')} />
          )}
          {(status === 'cancelled' || status === 'refunded') && (
            <Badge tone="bad" label={t('door.results.cancelled')} />
          )}
        </View>
      </View>
      {status === 'valid' && (
        <Button
          compact
          label={t('door.find.checkIn')}
          disabled={disabled}
          onPress={onCheckIn}
        />
      )}
    </View>
  );
}

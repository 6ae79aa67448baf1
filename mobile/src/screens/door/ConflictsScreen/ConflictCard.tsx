import type { Conflict } from '@arengo/contract/door';
import { ticketReference } from '@arengo/contract/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, ListGroup, ListRow, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { rowStyles } from '../rowStyles';

export function ConflictCard({
  conflict,
}: {
  conflict: Conflict;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { result, ticket_id, checked_in_at } = conflict;
  const hasOwnWords = result === 'already_checked_in' || result === 'cancelled';
  const whoAndWhen = (name: string | null, at: string): string =>
    `${name ?? t('door.conflicts.formerStaff')} · ${format.dayAndTime(at)}`;

  return (
    <Card>
      <Text variant="subheading" color="primary">
        {conflict.holder_name ?? t('door.nameUnknown')}
      </Text>
      <View style={rowStyles.details}>
        <Badge
          tone="bad"
          label={t(
            hasOwnWords ? `door.conflicts.${result}` : `door.results.${result}`,
          )}
        />
        {ticket_id && (
          <Text variant="small" color="textSoft">
            {conflict.other_event_title ??
              t('door.reference', { reference: ticketReference(ticket_id) })}
          </Text>
        )}
      </View>
      <ListGroup plain>
        {checked_in_at && (
          <ListRow
            icon="checkmark-circle-outline"
            title={t('door.conflicts.standing')}
            detail={whoAndWhen(conflict.checked_in_by_name, checked_in_at)}
          />
        )}
        <ListRow
          icon="cloud-offline-outline"
          title={t('door.conflicts.letIn')}
          detail={whoAndWhen(conflict.scanned_by_name, conflict.scanned_at)}
        />
      </ListGroup>
    </Card>
  );
}

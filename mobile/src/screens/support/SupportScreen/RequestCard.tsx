import type { ListedSupportTicket } from '@arengo/contract/support';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Text } from '../../../components';
import { spacing } from '../../../constants';
import { useFormat } from '../../../hooks/useFormat';
import { capitalized } from '../../../utils/capitalized';
import { RequestHead } from '../RequestHead';

export function RequestCard({
  ticket,
}: {
  ticket: ListedSupportTicket;
}): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('SupportRequest', { id: ticket.id })}
      style={styles.card}
    >
      <RequestHead ticket={ticket} />
      <Text variant="small" color="textSoft" numberOfLines={2}>
        {ticket.excerpt}
      </Text>
      <Text variant="caption" color="muted">
        {capitalized(format.ago(ticket.last_message_at))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });

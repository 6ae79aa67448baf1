import type { ListedPerson } from '@arengo/contract/community';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, Card, Text } from '../../components';
import { spacing } from '../../constants';
import { useIsOnline } from '../../hooks/useConnection';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  person: ListedPerson & { username?: string };
  undoLabel: string;
  onUndo: () => Promise<void>;
}

/** Someone who is blocked or suspended, with the button that ends it. */
export function PersonCard({ person, undoLabel, onUndo }: Props): ReactElement {
  const format = useFormat();
  // The Offline bar gives the reason once, for the whole list.
  const isOnline = useIsOnline();
  return (
    <Card style={styles.card}>
      <Avatar name={person.name} />
      <View style={styles.words}>
        <Text variant="bodyStrong">{person.name}</Text>
        {person.username ? (
          <Text variant="small">{`@${person.username}`}</Text>
        ) : null}
        <Text variant="small" color="textSoft">
          {format.ago(person.since)}
        </Text>
      </View>
      <Button
        compact
        disabled={!isOnline}
        variant="soft"
        label={undoLabel}
        onPress={onUndo}
        style={styles.undo}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
  undo: { maxWidth: '40%' },
});

import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';
import { Card } from '../basics/Card';
import { SectionTitle } from '../basics/SectionTitle';

interface Props {
  title?: string;
  /** Without the card around it, as in a sheet. */
  plain?: boolean;
  children: ReactNode;
}

export function ListGroup({ title, plain, children }: Props): ReactElement {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <View key={row.key} style={index > 0 && styles.divided}>
        {row}
      </View>
    ));
  return (
    <View style={styles.group}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      {plain ? <View>{rows}</View> : <Card style={styles.card}>{rows}</Card>}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { gap: 0, paddingVertical: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});

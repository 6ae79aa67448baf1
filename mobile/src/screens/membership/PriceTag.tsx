import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '../../components';
import { colors, radius, spacing } from '../../constants';
import { useFormat } from '../../hooks/useFormat';

export interface Priced {
  title: string;
  detail: string;
  cents: number;
}

interface Props extends Priced {
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function PriceTag({
  title,
  detail,
  cents,
  leading,
  style,
}: Props): ReactElement {
  const format = useFormat();
  return (
    <View style={[styles.tag, style]}>
      {leading}
      <View style={styles.words}>
        <Text variant="subheading" color="primary">
          {title}
        </Text>
        <Text variant="small" color="textSoft">
          {detail}
        </Text>
      </View>
      <Text variant={leading ? 'subheading' : 'title'} color="primary">
        {format.money(cents)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.fill,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130, gap: 2 },
});

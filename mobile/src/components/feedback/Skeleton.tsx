import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, radius, spacing } from '../../constants';
import { Card } from '../basics/Card';

interface Props {
  /** The outline of what is loading: a list of cards or a page of text. */
  shape?: 'cards' | 'page';
}

const LINES: { width: DimensionValue; height: number }[] = [
  { width: '30%', height: 10 },
  { width: '80%', height: 18 },
  { width: '100%', height: 12 },
  { width: '60%', height: 12 },
];

export function Skeleton({ shape = 'cards' }: Props): ReactElement {
  const { t } = useTranslation();
  const Block = shape === 'cards' ? Card : View;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles[shape]}
    >
      {[1, 0.75, 0.5, 0.25].map((opacity) => (
        <Block key={opacity} style={[styles.block, { opacity }]}>
          {LINES.map((line, index) => (
            <View key={index} style={[styles.line, line]} />
          ))}
        </Block>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  page: { gap: spacing.xxl, paddingTop: spacing.sm },
  block: { gap: spacing.md },
  line: { borderRadius: radius.panel, backgroundColor: colors.divider },
});

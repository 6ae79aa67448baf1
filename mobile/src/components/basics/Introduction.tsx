import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants';
import { Text } from './Text';

interface Props {
  heading: string;
  lead: string;
}

/** Kept short, so that the first field stays in view above a small phone's keyboard. */
export function Introduction({ heading, lead }: Props): ReactElement {
  return (
    <View style={styles.introduction}>
      <Text role="heading" variant="title" color="primary">
        {heading}
      </Text>
      <Text color="textSoft">{lead}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, spacing, TOUCH_TARGET } from '../../constants';
import { Text } from '../basics/Text';
import type { Choice } from './Choice';
import { Touchable } from './Touchable';

/** A row of filters that scrolls from edge to edge of a padded screen. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
}: Choice<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, isChosen && styles.chosen]}>
              <Text
                variant="label"
                color={isChosen ? 'white' : 'text'}
                centered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  chip: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
  chosen: { backgroundColor: colors.primary },
});

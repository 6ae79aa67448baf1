import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { colors, radius, spacing } from '../../constants';

const FRAME = 250;
const ROOM_FOR_HINT = 76;
/** A border this wide reaches every edge of the screen, and leaves a rounded hole. */
const SHADE = 900;

interface Props {
  hint: string;
  isWarning: boolean;
  isChecking: boolean;
}

export function Viewfinder({
  hint,
  isWarning,
  isChecking,
}: Props): ReactElement {
  const [height, setHeight] = useState(Infinity);
  const side = Math.max(0, Math.min(FRAME, height - ROOM_FOR_HINT));

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={{ width: side, height: side }}>
        <View style={styles.shade} />
        <View style={[styles.frame, isWarning && styles.warning]}>
          {isChecking && (
            <ActivityIndicator aria-hidden size="large" color={colors.white} />
          )}
        </View>
      </View>
      <Text
        role="status"
        aria-live="polite"
        variant={isWarning ? 'bodyStrong' : 'body'}
        color={isWarning ? 'amber' : 'white'}
        centered
        style={styles.hint}
      >
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    pointerEvents: 'none',
  },
  shade: {
    position: 'absolute',
    inset: -SHADE,
    // Without it iOS paints this border into a bitmap of about 120 MB.
    overflow: 'hidden',
    borderWidth: SHADE,
    borderColor: colors.scrim,
    borderRadius: SHADE + radius.large,
  },
  frame: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.white,
    borderRadius: radius.large,
  },
  warning: { borderColor: colors.amber },
  hint: { minHeight: 44, paddingHorizontal: spacing.lg },
});

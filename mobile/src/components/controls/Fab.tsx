import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, shadows, spacing } from '../../constants';
import { Icon, type IconName } from '../basics/Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

const SIZE = 58;

/** The room that a list leaves at its end, so that its last item clears the button. */
export const FAB_CLEARANCE = SIZE + 2 * spacing.lg;

/** The floating button for a screen's main action. */
export function Fab({ label, icon = 'add', onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={30} color="white" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.violet,
    boxShadow: shadows.raised,
  },
});

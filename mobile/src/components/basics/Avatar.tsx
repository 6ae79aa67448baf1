import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '../../constants';
import { initialsOf } from '../../utils/initialsOf';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  /** Shown as initials. Without it the icon shows. */
  name?: string | null;
  icon?: IconName;
  tone?: Tone;
  size?: number;
}

export function Avatar({
  name,
  icon = 'person-outline',
  tone = 'info',
  size = 40,
}: Props): ReactElement {
  const { ink, tint } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      {name ? (
        <Text
          variant={size > 48 ? 'heading' : 'smallStrong'}
          color={ink}
          allowFontScaling={false}
        >
          {initialsOf(name)}
        </Text>
      ) : (
        <Icon name={icon} size={size / 2} color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});

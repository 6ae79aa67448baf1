import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radius } from '../../constants';

interface Props {
  value: string;
  label: string;
  /** The side of the white square, quiet zone included. */
  size: number;
}

// A token makes a code of 25 modules, and readers want 4 blank ones on each side.
const CODE_SHARE = 25 / 33;

export const QrCode = memo(function QrCode({
  value,
  label,
  size,
}: Props): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityIgnoresInvertColors
      style={[styles.paper, { width: size, height: size }]}
    >
      <QRCode
        value={value}
        size={Math.floor(size * CODE_SHARE)}
        color={colors.black}
        backgroundColor={colors.white}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.white,
  },
});

import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { radius } from '../../../constants';
import { useBusy } from '../../../hooks/useBusy';
import { useAppleSignIn } from '../useAppleSignIn';
import { styles } from './styles';

/** The system's own button, which brings its label in the phone's language. */
export function AppleButton(): ReactElement {
  const [press, isBusy] = useBusy(useAppleSignIn());
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radius.large}
      accessibilityState={{ busy: isBusy }}
      onPress={press}
      style={[styles.apple, isBusy && styles.busy]}
    />
  );
}

import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { messageOf } from '../api/apiError';
import type { IconName } from '../components/basics/Icon';

export interface ToastOptions {
  detail?: string;
  icon?: IconName;
  isError?: boolean;
  onPress?: () => void;
}

export function showToast(message: string, options: ToastOptions = {}): void {
  Toast.show({
    type: 'arengo',
    text1: message,
    props: options,
    visibilityTime: options.detail || options.isError ? 7000 : 4000,
  });
  AccessibilityInfo.announceForAccessibility(
    [message, options.detail].filter(Boolean).join('. '),
  );
}

export function showError(error: unknown): void {
  showToast(messageOf(error), { icon: 'alert-circle', isError: true });
}

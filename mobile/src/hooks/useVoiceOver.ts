import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Whether the iPhone's screen reader is on. */
export function useVoiceOver(): boolean {
  const [isOn, setOn] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    AccessibilityInfo.isScreenReaderEnabled().then(setOn, console.warn);
    const changes = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setOn,
    );
    return () => changes.remove();
  }, []);

  return isOn;
}

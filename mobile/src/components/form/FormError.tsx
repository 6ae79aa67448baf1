import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Panel } from '../basics/Panel';

/** A failure that belongs to no field. */
export function FormError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return message ? (
    <Panel tone="bad" icon="alert-circle-outline" message={message} />
  ) : null;
}

import type { ReactElement, ReactNode } from 'react';
import { Text } from './Text';

interface Props {
  onDark?: boolean;
  children: ReactNode;
}

/** The small pink line above a title. */
export function Eyebrow({ onDark, children }: Props): ReactElement {
  return (
    <Text
      variant="captionStrong"
      color={onDark ? 'accentOnDark' : 'accentText'}
    >
      {children}
    </Text>
  );
}

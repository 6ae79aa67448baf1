import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import {
  colors,
  typography,
  type ColorName,
  type TextVariant,
} from '../../constants';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

// Large text may double the body size; titles stop where a word would break.
const LARGEST_SIZE = 44;

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: Props): ReactElement {
  const type = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(2, LARGEST_SIZE / type.fontSize)}
      // Unlike View, a phone's Text ignores `aria-live`.
      accessibilityLiveRegion={
        props['aria-live'] === 'polite' ? 'polite' : undefined
      }
      style={[
        type,
        { color: colors[color] },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}

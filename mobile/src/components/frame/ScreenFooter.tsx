import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import {
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants';
import { FooterOffsetContext } from '../../context/FooterOffsetContext';

interface Props {
  dark?: boolean;
  children: ReactNode;
}

/** Renders a screen's pinned actions, and reports their offset so that toasts don't cover them. */
export function ScreenFooter({ dark, children }: Props): ReactElement {
  const setFooterOffset = use(FooterOffsetContext);
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  // The tab bar's height includes insets.bottom.
  const bottomOffset = use(BottomTabBarHeightContext) ?? insets.bottom;
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    setFooterOffset(bottomOffset + height);
    return () => setFooterOffset(0);
  }, [isFocused, bottomOffset, height, setFooterOffset]);

  return (
    <View
      style={[styles.footer, !dark && styles.topBorder]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  topBorder: { borderTopWidth: 1, borderTopColor: colors.border },
});

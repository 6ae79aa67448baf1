import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import {
  use,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants';
import {
  FreshnessContext,
  type Freshness,
} from '../../context/FreshnessContext';
import { FieldScrollView } from './FieldScrollView';
import { OfflineBar } from './OfflineBar';
import { ScreenFooter } from './ScreenFooter';
import { TopBar, type TopBarProps } from './TopBar';
import { usePullToRefresh } from './usePullToRefresh';

interface Props extends TopBarProps {
  /** Indigo from top to bottom. */
  dark?: boolean;
  /** False when the content scrolls by itself, as a list does. It then gets no padding. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => unknown;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  dark,
  scroll = true,
  scrollRef,
  onRefresh,
  footer,
  children,
  ...topBar
}: Props): ReactElement {
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const isFocused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const [freshness, setFreshness] = useState<Freshness>({});

  return (
    <View
      style={[
        styles.screen,
        dark && styles.dark,
        !isTab && { paddingBottom: bottom },
      ]}
    >
      {/* Android draws edge to edge, so like iOS it does not shrink the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <TopBar {...topBar} isTab={isTab} />
        {isFocused && <OfflineBar {...freshness} />}
        <FreshnessContext value={setFreshness}>
          {scroll ? (
            <FieldScrollView
              ref={scrollRef}
              tabIndex={0}
              refreshControl={refreshControl}
              contentContainerStyle={styles.content}
            >
              {children}
            </FieldScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
        </FreshnessContext>
        {footer ? <ScreenFooter dark={dark}>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  dark: { backgroundColor: colors.primary },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});

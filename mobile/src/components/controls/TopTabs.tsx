import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { colors, spacing } from '../../constants';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

interface Props<Key extends string> {
  tabs: { key: Key; title: string; content: ReactNode }[];
  value: Key;
  onChange: (key: Key) => void;
}

export function TopTabs<Key extends string>({
  tabs,
  value,
  onChange,
}: Props<Key>): ReactElement {
  const { width } = useWindowDimensions();
  const index = Math.max(
    0,
    tabs.findIndex((tab) => tab.key === value),
  );

  return (
    <TabView
      lazy
      initialLayout={{ width }}
      navigationState={{ index, routes: tabs }}
      onIndexChange={(next) => onChange(tabs[next]?.key ?? value)}
      renderScene={({ route }) => route.content}
      renderTabBar={() => (
        <View role="tablist" style={styles.bar}>
          {tabs.map(({ key, title }, position) => (
            <Touchable
              key={key}
              role="tab"
              aria-selected={position === index}
              onPress={() => onChange(key)}
              style={[styles.tab, position === index && styles.current]}
            >
              <Text
                variant="bodyStrong"
                color={position === index ? 'primary' : 'muted'}
                centered
              >
                {title}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    flex: 1,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  current: { borderBottomColor: colors.accent },
});

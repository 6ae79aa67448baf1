import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text } from '../components';
import { fonts, spacing } from '../constants';
import { AREAS } from './areas';
import type { TabParams } from './params';

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 58;

const TABS = (
  [
    { name: 'Home', icon: 'home' },
    { name: 'Events', icon: 'calendar' },
    { name: 'Card', icon: 'card' },
    { name: 'Community', icon: 'chatbubbles' },
    { name: 'More', icon: 'grid' },
  ] as const
).flatMap((tab) =>
  AREAS.flatMap((area) => area.tabs?.[tab.name] ?? []).map((component) => ({
    ...tab,
    component,
  })),
);

export function BottomTabs(): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + bottom },
      }}
    >
      {TABS.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'primary' : 'muted'}
                size={25}
              />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="captionStrong"
                color={focused ? 'primary' : 'muted'}
                maxFontSizeMultiplier={1.1}
                style={[styles.label, !focused && styles.resting]}
              >
                {t(`common.tabs.${name}`)}
              </Text>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // At 320 points the longest label needs the item's padding too.
  label: { marginHorizontal: -spacing.md },
  resting: { fontFamily: fonts.semiBold },
});

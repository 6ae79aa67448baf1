import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaSlot } from '../components/frame/AreaSlot';
import { colors } from '../constants';
import { AreasContext } from '../context/AreasContext';
import { useUser } from '../hooks/useSession';
import { mayOpen } from './access';
import { AREAS, SCREENS } from './areas';
import { BottomTabs } from './BottomTabs';
import type { StackParams } from './params';
import { useSignInDetour } from './useSignInDetour';

const Stack = createNativeStackNavigator<StackParams>();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
    border: colors.border,
    text: colors.text,
  },
};

export function RootNavigation(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const detour = useSignInDetour();
  const [isReady, setReady] = useState(false);

  return (
    <AreasContext value={AREAS}>
      <NavigationContainer
        {...detour}
        theme={theme}
        documentTitle={{ formatter: () => t('common.appName') }}
        onReady={() => setReady(true)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={BottomTabs} />
          {SCREENS.filter(({ access }) => mayOpen(user, access)).map(
            ({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ),
          )}
        </Stack.Navigator>
        {isReady && <AreaSlot name="background" />}
      </NavigationContainer>
    </AreasContext>
  );
}

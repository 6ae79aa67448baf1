import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Link, Mark, Text } from '../../../components';
import type { ScreenProps } from '../../../navigations/params';
import { RecoveryLinks } from '../RecoveryLinks';
import { useOffersApple } from '../useAppleSignIn';
import { AppleButton } from './AppleButton';
import { styles } from './styles';

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const offersApple = useOffersApple();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <View style={styles.mark}>
            <Mark width={168} />
          </View>
          <Text role="heading" variant="display" color="white">
            {t('common.appName')}
          </Text>
          <Text variant="lead" color="onDarkSoft" centered>
            {t('accounts.welcome.motto')}
          </Text>
        </View>

        <View style={styles.ways}>
          {offersApple && <AppleButton />}
          <Button
            variant="white"
            icon="mail-outline"
            label={t('accounts.welcome.withPassword')}
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            variant="white"
            icon="keypad-outline"
            label={t('accounts.welcome.withCode')}
            onPress={() => navigation.navigate('CodeSignIn')}
          />
        </View>

        <View style={styles.links}>
          <View style={styles.sentence}>
            <Text color="white">{t('accounts.welcome.newHere')}</Text>
            <Link
              color="white"
              label={t('accounts.register.title')}
              onPress={() => navigation.navigate('Register')}
            />
          </View>
          <RecoveryLinks color="onDarkSoft" />
          <Link
            centered
            color="white"
            label={t('accounts.welcome.lookAround')}
            onPress={() => navigation.goBack()}
          />
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

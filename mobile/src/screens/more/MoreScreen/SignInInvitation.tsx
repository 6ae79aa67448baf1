import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Hemicycle, Text } from '../../../components';
import { styles } from './styles';

export function SignInInvitation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.invitation}>
      <Hemicycle width={140} top={-32} right={-24} />
      <Text role="heading" variant="heading" color="white">
        {t('more.invitationTitle')}
      </Text>
      <Text color="onDarkSoft">{t('more.invitation')}</Text>
      <Button
        variant="white"
        label={t('common.signIn')}
        onPress={() => navigation.navigate('Welcome')}
        style={styles.invitationAction}
      />
    </View>
  );
}

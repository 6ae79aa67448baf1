import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Text } from '../../../components';
import { colors } from '../../../constants';
import { styles } from './styles';

export function Waiting(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" style={styles.waiting}>
      <View aria-hidden style={styles.spinner}>
        <ActivityIndicator size="large" color={colors.primary} />
      </View>
      <Text role="heading" variant="heading" color="primary" centered>
        {t('membership.payment.pending')}
      </Text>
      <Text color="textSoft" centered>
        {t('membership.payment.pendingDetail')}
      </Text>
    </View>
  );
}

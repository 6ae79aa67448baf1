import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Link } from '../../components';
import { spacing, type ColorName } from '../../constants';

export function RecoveryLinks({ color }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      <Link
        variant="label"
        color={color}
        label={t('accounts.askForCode.reset.title')}
        onPress={() => navigation.navigate('ForgotPassword')}
      />
      <Link
        variant="label"
        color={color}
        label={t('accounts.recover.title')}
        onPress={() => navigation.navigate('RecoverUsername')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});

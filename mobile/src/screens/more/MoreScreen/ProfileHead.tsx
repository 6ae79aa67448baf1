import { fullName, type User } from '@arengo/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, Text } from '../../../components';
import { styles } from './styles';

export function ProfileHead({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const duties = user.roles.filter((role) => role !== 'supporter');
  return (
    <View style={styles.profile}>
      <Avatar name={fullName(user)} size={64} />
      <View style={styles.identity}>
        <Text role="heading" variant="heading" color="primary">
          {fullName(user)}
        </Text>
        <Text variant="small" color="textSoft">{`@${user.username}`}</Text>
        {duties.length > 0 && (
          <View style={styles.roles}>
            {duties.map((role) => (
              <Badge key={role} tone="info" label={t(`more.roles.${role}`)} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

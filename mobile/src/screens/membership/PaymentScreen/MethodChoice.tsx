import {
  onlineProviderSchema,
  type OnlineProvider,
} from '@arengo/contract/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckRow, Icon, ListGroup, Text } from '../../../components';
import { styles } from './styles';

interface Props {
  value: OnlineProvider;
  onChange(provider: OnlineProvider): void;
}

export function MethodChoice({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const title = t('membership.payment.method');
  return (
    <>
      <View role="radiogroup" aria-label={title}>
        <ListGroup title={title}>
          {onlineProviderSchema.options.map((provider) => (
            <CheckRow
              key={provider}
              role="radio"
              icon={`${provider}-outline`}
              title={t(`membership.payment.${provider}`)}
              detail={t(`membership.payment.${provider}Detail`)}
              value={provider === value}
              onChange={() => onChange(provider)}
            />
          ))}
        </ListGroup>
      </View>
      <View style={styles.assurance}>
        <Icon name="lock-closed-outline" size={18} color="muted" />
        <Text variant="small" color="muted" style={styles.rest}>
          {t('membership.payment.secure')}
        </Text>
      </View>
    </>
  );
}

import { yearOf } from '@arengo/contract/membership';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOffersQuery } from '../../../api/membership.api';
import { Icon, Text } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { PriceTag } from '../PriceTag';
import { usePricedYear } from '../usePricedYear';
import { CardFace } from './CardFace';
import { styles } from './styles';

const BENEFITS = [
  ['card', 'card-outline'],
  ['events', 'people-outline'],
  ['candidacy', 'megaphone-outline'],
] as const;

/** The card as it would be, for someone who has none. */
export function Invitation(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const priced = usePricedYear();
  const offer = useOffersQuery().currentData?.items.find(
    ({ expires_at }) => expires_at >= today,
  );

  return (
    <>
      <View aria-hidden>
        <CardFace year={offer?.year ?? yearOf(today)}>
          <Text variant="heading" color="white" style={styles.blankHolder}>
            {t('membership.invitation.yours')}
          </Text>
        </CardFace>
      </View>
      <View style={styles.benefits}>
        <Text role="heading" variant="title" color="primary">
          {t('membership.invitation.title')}
        </Text>
        {BENEFITS.map(([benefit, icon]) => (
          <View key={benefit} style={styles.row}>
            <Icon name={icon} />
            <Text color="textSoft" style={styles.rest}>
              {t(`membership.invitation.${benefit}`)}
            </Text>
          </View>
        ))}
      </View>
      {offer && <PriceTag {...priced(offer)} />}
    </>
  );
}

import type { Offer } from '@arengo/contract/membership';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, SectionTitle, Touchable } from '../../../components';
import { PriceTag } from '../PriceTag';
import { usePricedYear } from '../usePricedYear';
import { styles } from './styles';

interface Props {
  offers: Offer[];
  chosen: Offer;
  onChoose(year: number): void;
}

export function YearChoice({ offers, chosen, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const priced = usePricedYear();
  if (offers.length === 1) return <PriceTag {...priced(chosen)} />;

  const title = t('membership.form.chooseYear');
  return (
    <View role="radiogroup" aria-label={title} style={styles.years}>
      <SectionTitle>{title}</SectionTitle>
      {offers.map((offer) => {
        const isChosen = offer.year === chosen.year;
        return (
          <Touchable
            key={offer.year}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(offer.year)}
          >
            <PriceTag
              {...priced(offer)}
              style={[styles.year, isChosen && styles.chosenYear]}
              leading={
                <Icon
                  name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                  size={26}
                  color={isChosen ? 'primary' : 'muted'}
                />
              }
            />
          </Touchable>
        );
      })}
    </View>
  );
}

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMovementQuery } from '../../../api/movement.api';
import { Hemicycle, Mark, Text } from '../../../components';
import { colors, gradients } from '../../../constants';
import { styles } from './styles';

interface Props {
  year: number;
  /** Grey, for a card that no longer admits. */
  faded?: boolean;
  children: ReactNode;
}

export function CardFace({ year, faded, children }: Props): ReactElement {
  const { t } = useTranslation();
  const movement = useMovementQuery().currentData;
  return (
    <View style={styles.shadow}>
      <LinearGradient
        colors={faded ? [colors.text, colors.muted] : gradients.card}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.face}
      >
        <Hemicycle width={300} top={-56} right={-96} />
        <View style={styles.row}>
          <Mark width={44} />
          <Text variant="heading" color="white" style={styles.rest}>
            {movement?.name ?? t('common.appName')}
          </Text>
          <Text variant="title" color="white">
            {year}
          </Text>
        </View>
        {children}
      </LinearGradient>
    </View>
  );
}

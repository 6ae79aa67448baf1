import { firstDayOf, spacedCardNumber } from '@arengo/contract/membership';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Badge, QrCode, Text } from '../../../components';
import { spacing } from '../../../constants';
import { useBrightScreen } from '../../../hooks/useBrightScreen';
import type { HeldCard } from '../../../hooks/useCard';
import { useFormat } from '../../../hooks/useFormat';
import { CardFace } from './CardFace';
import { FACE_PADDING, styles } from './styles';

const LARGEST_CODE = 270;

function ExpiryBadge({ card }: { card: HeldCard }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  switch (card.standing) {
    case 'active': {
      const date = format.day(card.expires_at, 'fullShort');
      return <Badge tone="good" label={t('membership.card.until', { date })} />;
    }
    case 'coming': {
      const date = format.day(firstDayOf(card.year), 'fullShort');
      return <Badge tone="info" label={t('membership.card.from', { date })} />;
    }
    case 'revoked':
      return <Badge tone="bad" label={t('membership.card.revoked')} />;
    default:
      return <Badge tone="warn" label={t('membership.card.expired')} />;
  }
}

interface Props {
  card: HeldCard;
  holder: string;
}

export function IssuedCard({ card, holder }: Props): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const room = Math.min(width - 2 * (spacing.lg + FACE_PADDING), height / 3);
  useBrightScreen(card.standing === 'active');

  return (
    <CardFace
      year={card.year}
      faded={card.standing === 'expired' || card.standing === 'revoked'}
    >
      <QrCode
        value={card.qr_token}
        label={t('membership.card.code')}
        size={Math.min(LARGEST_CODE, room)}
      />
      <View style={styles.holder}>
        <Text variant="title" color="white">
          {holder}
        </Text>
        <View style={styles.numberRow}>
          <Text color="white" style={styles.number}>
            {t('membership.card.number', {
              number: spacedCardNumber(card.card_number),
            })}
          </Text>
          <ExpiryBadge card={card} />
        </View>
      </View>
    </CardFace>
  );
}

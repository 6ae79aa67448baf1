import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Text } from '../../../components';
import { shownFor, wasLetIn, type Outcome } from '../../../door/Outcome';
import { useFormat } from '../../../hooks/useFormat';
import { rowStyles } from '../rowStyles';

const TONES = { admitted: 'good', unverified: 'warn', refused: 'bad' } as const;

interface Props {
  outcome: Outcome;
  isWaiting: boolean;
  onUndo(): void;
}

export function ScanRow({ outcome, isWaiting, onUndo }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const tone = TONES[shownFor(outcome.result)];
  const details = [
    format.instant(outcome.scanned_at, 'time'),
    isWaiting && t('door.recent.waiting'),
    wasLetIn(outcome) && tone === 'bad' && t('door.recent.letInOffline'),
  ];

  return (
    <View role="listitem" style={[rowStyles.row, rowStyles.ruled]}>
      <View accessible style={rowStyles.words}>
        <Text variant="bodyStrong">
          {outcome.holder_name ?? t('door.nameUnknown')}
        </Text>
        <View style={rowStyles.details}>
          {outcome.undone ? (
            <Badge
              label={t(
                tone === 'warn' ? 'door.amber.turnedAway' : 'door.undone',
              )}
            />
          ) : (
            <Badge tone={tone} label={t(`door.results.${outcome.result}`)} />
          )}
          <Text variant="small" color="textSoft">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {wasLetIn(outcome) && (
        <Button
          compact
          variant="soft"
          label={t('door.undo')}
          onPress={onUndo}
        />
      )}
    </View>
  );
}

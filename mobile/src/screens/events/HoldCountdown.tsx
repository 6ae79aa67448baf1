import { SECOND } from '@arengo/contract/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components';
import { useNow } from '../../hooks/useNow';

/** How much longer an unpaid ticket keeps its seat. */
export function HoldCountdown({ until }: { until: string }): ReactElement {
  const { t } = useTranslation();
  const left = Date.parse(until) - useNow(SECOND);
  const seconds = Math.max(0, Math.floor(left / SECOND));
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Text role="timer" variant="bodyStrong" color="warn" style={styles.steady}>
      {t('events.hold.left', { time })}
    </Text>
  );
}

const styles = StyleSheet.create({ steady: { fontVariant: ['tabular-nums'] } });

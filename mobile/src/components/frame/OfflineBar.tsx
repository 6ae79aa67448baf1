import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { serverClock } from '../../api/serverClock';
import { colors, spacing } from '../../constants';
import type { Freshness } from '../../context/FreshnessContext';
import { useIsOnline, useRetryConnection } from '../../hooks/useConnection';
import { useFormat } from '../../hooks/useFormat';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Link } from '../controls/Link';

export function OfflineBar({
  receivedAt,
  failure,
}: Freshness): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const retry = useRetryConnection();
  const isOffline = !useIsOnline() || failure?.status === 0;
  if (!isOffline && !failure) return null;

  const moment =
    receivedAt && format.moment(serverClock.fromPhoneTime(receivedAt));
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <Icon name="cloud-offline-outline" size={20} color="warn" />
      <Text variant="small" color="warn" style={styles.words}>
        <Text variant="smallStrong" color="warn">
          {t(isOffline ? 'common.offline.title' : 'common.offline.notUpdated')}
        </Text>
        {moment ? ` · ${t('common.offline.saved', { moment })}` : null}
      </Text>
      <Link
        role="button"
        label={t('common.retry')}
        variant="smallStrong"
        color="warn"
        centered
        onPress={retry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    backgroundColor: colors.warnTint,
  },
  words: { flex: 1, paddingVertical: spacing.xs },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isApiError, messageOf } from '../../api/apiError';
import { colors, radius } from '../../constants';
import { EmptyState } from './EmptyState';

interface Props {
  error: unknown;
  onRetry: () => unknown;
}

const LOOKS = [
  {
    status: 0,
    icon: 'cloud-offline-outline',
    tone: 'warn',
    title: 'unreachableTitle',
  },
  { status: 404, icon: 'eye-off-outline', tone: 'neutral', title: 'goneTitle' },
] as const;
const FAULT = {
  icon: 'alert-circle-outline',
  tone: 'bad',
  title: 'title',
} as const;

export function ErrorState({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, title } =
    LOOKS.find(({ status }) => isApiError(error) && error.status === status) ??
    FAULT;
  return (
    <View role="alert" style={styles.paper}>
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(`common.errors.${title}`)}
        message={messageOf(error)}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Its own ground keeps it readable on a dark screen.
  paper: {
    flexGrow: 1,
    borderRadius: radius.large,
    backgroundColor: colors.page,
  },
});

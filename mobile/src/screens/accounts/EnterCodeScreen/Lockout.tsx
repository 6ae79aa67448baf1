import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { describeWait } from '../../../api/apiError';
import { EmptyState } from '../../../components';
import type { ScreenProps } from '../../../navigations/params';

export function Lockout({ seconds }: { seconds: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'EnterCode'>['navigation']>();
  const title = t('accounts.code.lockedOut');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <EmptyState
      tone="bad"
      icon="time-outline"
      title={title}
      message={describeWait(seconds)}
      action={{
        label: t('accounts.code.otherWays'),
        onPress: () => navigation.popTo('Welcome'),
      }}
    />
  );
}

import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../feedback/ConfirmSheet';

/** Asks before the screen is left, by any road, while it holds unsaved text. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setExit(data.action));

  return (
    <ConfirmSheet
      danger
      visible={exit !== null}
      title={t('common.form.discardTitle')}
      message={t('common.form.discardMessage')}
      confirmLabel={t('common.form.discard')}
      cancelLabel={t('common.form.keepEditing')}
      onConfirm={() => exit && navigation.dispatch(exit)}
      onClose={() => setExit(null)}
    />
  );
}

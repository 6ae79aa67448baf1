import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components';

export function HiddenNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel
      tone="warn"
      icon="eye-off-outline"
      message={t('community.hiddenNote')}
    />
  );
}

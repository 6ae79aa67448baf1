import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TopTabs } from '../../../components';
import { ReportedPosts } from './ReportedPosts';
import { SuspendedPeople } from './SuspendedPeople';

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const [view, setView] = useState<'reported' | 'suspended'>('reported');
  return (
    <Screen title={t('community.moderation.title')} scroll={false}>
      <TopTabs
        value={view}
        onChange={setView}
        tabs={[
          {
            key: 'reported',
            title: t('community.moderation.reported'),
            content: <ReportedPosts />,
          },
          {
            key: 'suspended',
            title: t('community.moderation.suspended'),
            content: <SuspendedPeople />,
          },
        ]}
      />
    </Screen>
  );
}

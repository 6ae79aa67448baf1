import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TopTabs } from '../../../components';
import type { TabParams } from '../../../navigations/params';
import { MyTickets } from './MyTickets';
import { UpcomingEvents } from './UpcomingEvents';

type Tab = BottomTabScreenProps<TabParams, 'Events'>;

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Tab['navigation']>();
  const { params } = useRoute<Tab['route']>();

  return (
    <Screen title={t('common.tabs.Events')} scroll={false}>
      <TopTabs
        value={params?.view ?? 'upcoming'}
        onChange={(view) => navigation.setParams({ view })}
        tabs={[
          {
            key: 'upcoming',
            title: t('events.upcoming'),
            content: <UpcomingEvents />,
          },
          {
            key: 'tickets',
            title: t('events.myTickets.title'),
            content: (
              <MyTickets
                onBrowse={() => navigation.setParams({ view: 'upcoming' })}
              />
            ),
          },
        ]}
      />
    </Screen>
  );
}

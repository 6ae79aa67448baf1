import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSupportTicketQuery } from '../../../api/support.api';
import { QueryView, Screen, Skeleton } from '../../../components';
import type { ScreenProps } from '../../../navigations/params';
import { Conversation } from './Conversation';
import { MessageBox } from './MessageBox';
import { styles } from './styles';

export function RequestScreen({
  route,
}: ScreenProps<'SupportRequest'>): ReactElement {
  const { t } = useTranslation();
  const query = useSupportTicketQuery({ params: { id: route.params.id } });
  const loaded = query.currentData;

  return (
    <Screen
      title={t('support.title')}
      scroll={false}
      footer={loaded && <MessageBox key={loaded.id} ticket={loaded} />}
    >
      <QueryView
        query={query}
        skeleton={
          <View style={styles.messages}>
            <Skeleton shape="page" />
          </View>
        }
      >
        {(ticket) => <Conversation ticket={ticket} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

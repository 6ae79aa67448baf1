import type {
  SupportStatus,
  SupportTicket,
  SupportTopic,
} from '@arengo/contract/support';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Badge, Text, type IconName } from '../../components';
import { spacing, type Tone } from '../../constants';

const ICONS: Record<SupportTopic, IconName> = {
  membership: 'card-outline',
  events: 'calendar-outline',
  technical: 'construct-outline',
  other: 'chatbubble-ellipses-outline',
};

const TONES: Record<SupportStatus, Tone> = {
  open: 'warn',
  answered: 'good',
  closed: 'neutral',
};

export function RequestHead({
  ticket: { topic, status },
}: {
  ticket: Pick<SupportTicket, 'topic' | 'status'>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.head}>
      <Avatar icon={ICONS[topic]} />
      <View style={styles.words}>
        <Text variant="subheading" color="primary">
          {t(`support.topics.${topic}`)}
        </Text>
        <Badge label={t(`support.statuses.${status}`)} tone={TONES[status]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});

import type { Notice } from '@arengo/contract/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Text, Touchable } from '../../../components';
import type { AppFormatter } from '../../../i18n/appFormatter';
import { kindOf } from '../../../notices/kinds';
import { asMessage } from '../../../notices/messages';
import type { MessageData } from '../../../services/PushService';
import { capitalized } from '../../../utils/capitalized';
import { splitAtChanges } from './splitAtChanges';
import { styles } from './styles';

interface Props {
  notice: Notice;
  format: AppFormatter;
  onOpen: (data: MessageData) => void;
}

function stampOf({ created_at }: Notice, format: AppFormatter): string {
  const daysAgo = -format.daysFromToday(created_at);
  if (daysAgo <= 0) return format.instant(created_at, 'time');
  return capitalized(
    format.instant(created_at, daysAgo < 7 ? 'weekday' : 'dayMonthShort'),
  );
}

export function NoticeRow({ notice, format, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = kindOf(notice);
  const isUnread = !notice.read_at;
  const isOnlyRelocated = notice.data.now_place && !notice.data.now_time;
  const parts = splitAtChanges(notice);
  // A screen reader says nothing of a line through the text.
  const spoken = [
    isUnread && t('notifications.inbox.unread'),
    notice.title,
    capitalized(format.ago(notice.created_at)),
    parts
      .map((part) =>
        typeof part === 'string'
          ? part
          : t('notifications.inbox.change', { ...part }),
      )
      .join(''),
  ];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join('. ')}
      onPress={() => onOpen(asMessage(notice).data)}
      style={[styles.row, isUnread && styles.unread]}
    >
      <Avatar icon={isOnlyRelocated ? 'location-outline' : icon} tone={tone} />
      <View style={styles.words}>
        <View style={styles.head}>
          <Text variant="bodyStrong" style={styles.title}>
            {notice.title}
          </Text>
          <View style={styles.stamp}>
            <Text variant="small" color="textSoft">
              {stampOf(notice, format)}
            </Text>
            {isUnread && <View style={styles.dot} />}
          </View>
        </View>
        <Text variant="small" color="textSoft">
          {parts.map((part, index) =>
            typeof part === 'string' ? (
              part
            ) : (
              <Text key={index} variant="small" color="textSoft">
                {'\n'}
                <Text variant="small" color="textSoft" style={styles.struck}>
                  {part.was}
                </Text>
                {' → '}
                <Text variant="smallStrong">{part.now}</Text>
              </Text>
            ),
          )}
        </Text>
      </View>
    </Touchable>
  );
}

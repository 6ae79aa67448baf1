import type { SupportMessage, SupportTicket } from '@arengo/contract/support';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../components';
import { usePullToRefresh } from '../../../components/frame/usePullToRefresh';
import { useFormat } from '../../../hooks/useFormat';
import { AnswerPromise } from '../AnswerPromise';
import { RequestHead } from '../RequestHead';
import { CloseRequest } from './CloseRequest';
import { styles } from './styles';

function Bubble({ author_role, body, at }: SupportMessage): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOwn = author_role === 'user';
  return (
    <View accessible style={[styles.bubble, styles[author_role]]}>
      <Text variant="captionStrong" color={isOwn ? 'onDarkSoft' : 'accentText'}>
        {`${t(`support.authors.${author_role}`)} · ${format.dayAndTime(at)}`}
      </Text>
      <Text color={isOwn ? 'white' : 'text'} selectable>
        {body}
      </Text>
    </View>
  );
}

interface Props {
  ticket: SupportTicket;
  onRefresh: () => unknown;
}

export function Conversation({ ticket, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  const showLatest = (): void =>
    scroll.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      onContentSizeChange={showLatest}
      // The rising keyboard would otherwise hide the reply that is being answered.
      onLayout={showLatest}
      contentContainerStyle={styles.messages}
    >
      <RequestHead ticket={ticket} />
      {ticket.messages.map((message) => (
        <Bubble key={message.id} {...message} />
      ))}
      {ticket.status === 'open' && <AnswerPromise />}
      {ticket.status === 'closed' ? (
        <Text variant="small" color="muted" centered>
          {t('support.closed')}
        </Text>
      ) : (
        <CloseRequest id={ticket.id} />
      )}
    </ScrollView>
  );
}

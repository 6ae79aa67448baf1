import {
  MAX_POST_CHARACTERS,
  newReplySchema,
} from '@arengo/contract/community';
import { issuesIn } from '@arengo/contract/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../../api/apiError';
import {
  CharacterCounter,
  DiscardGuard,
  Field,
  MessageInput,
  Panel,
} from '../../../components';
import { useBusy } from '../../../hooks/useBusy';
import { useIsOnline } from '../../../hooks/useConnection';
import { useLanguage } from '../../../hooks/useLanguage';
import { usePostingObstacle } from '../usePostingObstacle';

interface Props {
  onSend: (body: string) => Promise<void>;
}

const COUNTED_FROM = 0.8 * MAX_POST_CHARACTERS;

export function Composer({ onSend }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const obstacle = usePostingObstacle();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<string>();
  // The obstacle says the same as a refusal, and keeps its wait up to date.
  if (obstacle && failure) setFailure(undefined);

  const [send, isBusy] = useBusy(async () => {
    setFailure(undefined);
    try {
      await onSend(text);
      // Whatever was typed while it travelled stays.
      setText((typed) => typed.replace(text, ''));
    } catch (error) {
      setFailure(messageOf(error));
    }
  });

  const hasText = text.trim() !== '';
  const { error } = newReplySchema.safeParse(
    { body: text },
    issuesIn(language),
  );
  const fault = hasText ? error?.issues[0]?.message : undefined;
  const canSend = isOnline && !obstacle && !error;

  return (
    <>
      {obstacle ? (
        <Panel tone="warn" icon="hand-left-outline" message={obstacle} />
      ) : null}
      <Field
        error={fault ?? failure}
        hint={isOnline ? undefined : t('common.offline.needsConnection')}
        counter={
          text.length > COUNTED_FROM && (
            <CharacterCounter text={text} limit={MAX_POST_CHARACTERS} />
          )
        }
      >
        <MessageInput
          label={t('community.thread.write')}
          value={text}
          onChangeText={setText}
          invalid={fault !== undefined}
          canSend={canSend}
          busy={isBusy}
          onSend={send}
        />
      </Field>
      <DiscardGuard when={hasText} />
    </>
  );
}

import {
  MAX_POST_CHARACTERS,
  newReplySchema,
} from '@arengo/contract/community';
import { issuesIn } from '@arengo/contract/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View } from 'react-native';
import { messageOf } from '../../../api/apiError';
import {
  CharacterCounter,
  DiscardGuard,
  Field,
  Icon,
  inputStyles,
  Panel,
  Touchable,
} from '../../../components';
import { colors } from '../../../constants';
import { growsWithText } from '../../../helpers/growsWithText';
import { useBusy } from '../../../hooks/useBusy';
import { useIsOnline } from '../../../hooks/useConnection';
import { useLanguage } from '../../../hooks/useLanguage';
import { usePostingObstacle } from '../usePostingObstacle';
import { styles } from './styles';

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
  const [isFocused, setFocused] = useState(false);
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
        <View style={styles.composer}>
          <TextInput
            multiline
            aria-label={t('community.thread.write')}
            placeholder={t('community.thread.write')}
            placeholderTextColor={colors.muted}
            value={text}
            onChangeText={setText}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[
              inputStyles.box,
              styles.input,
              growsWithText,
              isFocused && inputStyles.focused,
              fault !== undefined && inputStyles.invalid,
            ]}
          />
          <Touchable
            aria-label={t('community.thread.send')}
            aria-busy={isBusy}
            disabled={!canSend || isBusy}
            onPress={send}
            style={[styles.send, !canSend && styles.unavailable]}
          >
            {isBusy ? (
              <ActivityIndicator aria-hidden color={colors.white} />
            ) : (
              <Icon name="arrow-up" size={24} color="white" />
            )}
          </Touchable>
        </View>
      </Field>
      <DiscardGuard when={hasText} />
    </>
  );
}

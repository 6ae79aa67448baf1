import type { ReportedPost } from '@arengo/contract/community';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isApiError } from '../../../api/apiError';
import {
  useDecideOnPostMutation,
  useSuspendPersonMutation,
} from '../../../api/community.api';
import { Button, ConfirmSheet, Link } from '../../../components';
import { showError, showToast } from '../../../helpers/toast';
import { useIsOnline } from '../../../hooks/useConnection';
import { styles } from './styles';

type Action = 'hide' | 'dismiss' | 'suspend';

const OUT_OF_QUEUE = [404, 409];

export function Decisions({ post }: { post: ReportedPost }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = !useIsOnline();
  const [asked, setAsked] = useState<Action>();
  const [decide] = useDecideOnPostMutation();
  const [suspend] = useSuspendPersonMutation();
  const name = post.author_name;

  async function carryOut(action: Action): Promise<void> {
    const { error } = await (action === 'suspend'
      ? suspend({ params: { id: post.author_id ?? '' } })
      : decide({ params: { id: post.id }, body: { decision: action } }));
    if (!error)
      showToast(t(`community.moderation.confirm.${action}.done`, { name }));
    // The card is about to go, and its sheet with it.
    else if (isApiError(error) && OUT_OF_QUEUE.includes(error.status))
      showError(error);
    else throw error;
  }

  return (
    <View>
      <View style={styles.links}>
        <Link
          variant="smallStrong"
          label={t('community.moderation.openThread')}
          onPress={() => navigation.navigate('Thread', { id: post.thread_id })}
        />
        {post.author_id !== null && !post.author_suspended && (
          <Link
            role="button"
            variant="smallStrong"
            color="bad"
            label={t('community.moderation.confirm.suspend.action')}
            disabled={isOffline}
            onPress={() => setAsked('suspend')}
          />
        )}
      </View>
      <View style={styles.decisions}>
        {(['dismiss', 'hide'] as const).map((decision) => (
          <Button
            key={decision}
            compact
            variant={decision === 'hide' ? 'primary' : 'soft'}
            label={t(`community.moderation.${decision}`)}
            disabled={isOffline}
            onPress={() => setAsked(decision)}
            style={styles.decision}
          />
        ))}
      </View>
      {asked && (
        <ConfirmSheet
          visible
          write
          danger={asked !== 'dismiss'}
          title={t(`community.moderation.confirm.${asked}.title`, { name })}
          message={t(`community.moderation.confirm.${asked}.message`)}
          confirmLabel={t(`community.moderation.confirm.${asked}.action`)}
          onConfirm={() => carryOut(asked)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf } from '../../api/apiError';
import { useUpdateMeMutation } from '../../api/profile.api';
import { Link, Panel } from '../../components';
import { useUser } from '../../hooks/useSession';

/** Stands beside any promise to notify that the person's own settings would break. */
export function TopicOffPanel(): ReactElement | null {
  const { t } = useTranslation();
  const user = useUser();
  const [updateMe, { error }] = useUpdateMeMutation();
  if (!user || user.notif_prefs.events) return null;

  return (
    <Panel
      tone="warn"
      icon="notifications-off-outline"
      title={t('events.topicOff.title')}
      message={error ? messageOf(error) : t('events.topicOff.message')}
    >
      <Link
        role="button"
        label={t('events.topicOff.turnOn')}
        variant="smallStrong"
        color="warn"
        onPress={() => updateMe({ body: { notif_prefs: { events: true } } })}
      />
    </Panel>
  );
}

import { paragraphsOf } from '@arengo/contract/core';
import type { Movement } from '@arengo/contract/movement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMovementQuery } from '../../../api/movement.api';
import {
  EmptyState,
  Eyebrow,
  QueryView,
  Screen,
  Text,
} from '../../../components';
import { MovementContacts } from '../MovementContacts';

function Notice({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation();
  const { name, privacy_notice, privacy_notice_version: version } = movement;
  return privacy_notice ? (
    <>
      <View>
        <Eyebrow>{t('settings.notice.version', { version })}</Eyebrow>
        <Text role="heading" variant="title" color="primary">
          {t('settings.notice.heading', { movement: name })}
        </Text>
      </View>
      {paragraphsOf(privacy_notice).map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
    </>
  ) : (
    <EmptyState
      icon="shield-outline"
      title={t('settings.notice.missingTitle')}
      message={t('settings.notice.missing')}
    />
  );
}

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useMovementQuery();
  return (
    <Screen title={t('settings.notice.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(movement) => (
          <>
            <Notice movement={movement} />
            <MovementContacts movement={movement} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

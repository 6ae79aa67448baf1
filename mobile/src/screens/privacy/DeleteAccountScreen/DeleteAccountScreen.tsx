import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMovementQuery } from '../../../api/movement.api';
import {
  Button,
  ConfirmSheet,
  Introduction,
  QueryView,
  Screen,
} from '../../../components';
import { useDataRights } from '../../../hooks/useDataRights';
import { useUser } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigations/params';
import { WhatGoes } from './WhatGoes';
import { WhatStays } from './WhatStays';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const username = useUser()?.username;
  const query = useMovementQuery();
  const { deleteAccount } = useDataRights();
  const [isAsking, setAsking] = useState(false);

  return (
    <Screen title={t('privacy.delete.title')}>
      <QueryView query={query}>
        {(movement) => (
          <>
            <Introduction
              heading={t('privacy.delete.heading')}
              lead={t('privacy.delete.lead')}
            />
            <WhatGoes />
            <WhatStays years={movement.payment_retention_years} />
            <Button
              variant="soft"
              icon="download-outline"
              label={t('privacy.delete.exportFirst')}
              onPress={() => navigation.navigate('ExportData')}
            />
            {/* Not in the footer, where a small phone would offer it before "What stays". */}
            <Button
              write
              variant="dangerSoft"
              icon="trash-outline"
              label={t('privacy.delete.title')}
              onPress={() => setAsking(true)}
            />
          </>
        )}
      </QueryView>
      <ConfirmSheet
        danger
        write
        visible={isAsking}
        title={t('privacy.delete.question', { username })}
        message={t('privacy.delete.warning')}
        confirmLabel={t('privacy.delete.confirm')}
        cancelLabel={t('privacy.delete.keep')}
        onConfirm={deleteAccount}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ConfirmSheet,
  EmptyState,
  Screen,
  SectionTitle,
  Skeleton,
} from '../../../components';
import type { Outcome } from '../../../door/Outcome';
import { useDoor } from '../../../hooks/useDoor';
import type { ScreenProps } from '../../../navigations/params';
import { ScanRow } from './ScanRow';

export function RecentScansScreen({
  route,
}: ScreenProps<'RecentScans'>): ReactElement {
  const { t } = useTranslation();
  const [{ isLoaded, recent, waiting }, door] = useDoor(route.params.id);
  // Outlasts `isAsking`, so that the sheet keeps its words while it slides away.
  const [chosen, setChosen] = useState<Outcome>();
  const [isAsking, setAsking] = useState(false);

  function ask(outcome: Outcome): void {
    setChosen(outcome);
    setAsking(true);
  }

  const none = isLoaded ? (
    <EmptyState
      icon="time-outline"
      title={t('door.recent.emptyTitle')}
      message={t('door.recent.emptyMessage')}
    />
  ) : (
    <Skeleton />
  );

  return (
    <Screen title={t('door.recent.title')}>
      {recent.length === 0 ? (
        none
      ) : (
        <View>
          <SectionTitle>{t('door.pick.onThisPhone')}</SectionTitle>
          <View role="list">
            {recent.map((outcome) => (
              <ScanRow
                key={outcome.scan_id}
                outcome={outcome}
                isWaiting={waiting.includes(outcome.scan_id)}
                onUndo={() => ask(outcome)}
              />
            ))}
          </View>
        </View>
      )}
      <ConfirmSheet
        visible={isAsking}
        title={t('door.recent.undoTitle')}
        message={t('door.recent.undoMessage', {
          name: chosen?.holder_name ?? t('door.recent.thisPerson'),
        })}
        confirmLabel={t('door.recent.undoConfirm')}
        cancelLabel={t('door.recent.keep')}
        danger
        onConfirm={() => chosen && door.undo(chosen.scan_id)}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}

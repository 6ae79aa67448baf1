import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDoor } from '../../../hooks/useDoor';
import { useFormat } from '../../../hooks/useFormat';
import type { ScreenProps } from '../../../navigations/params';
import { capitalized } from '../../../utils/capitalized';
import { CameraScreen } from '../CameraScreen';
import { OutcomeView } from '../OutcomeView';
import { useCheckIn } from '../useCheckIn';
import { UnderVerdict } from '../VerdictView';
import { DoorPanel } from './DoorPanel';
import { useFreshList } from './useFreshList';

export function ScannerScreen({ route }: ScreenProps<'Scanner'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const [state, door] = useDoor(id);
  const { outcome, isChecking, check, dismiss, undo } = useCheckIn(door);
  // The verdict is drawn first, and the counts that it covers afterwards.
  const panelState = useDeferredValue(state);
  useFreshList(id, door);

  return (
    <UnderVerdict
      verdict={
        outcome && (
          <OutcomeView
            outcome={outcome}
            list={state.list}
            onDone={dismiss}
            onUndo={undo}
          />
        )
      }
    >
      <CameraScreen
        title={state.event?.title ?? t('door.title')}
        subtitle={
          state.event &&
          capitalized(format.instant(state.event.starts_at, 'weekdayDateTime'))
        }
        hint={t('door.camera.hint')}
        isChecking={isChecking}
        result={outcome && (outcome.result === 'admitted' ? 'passing' : 'held')}
        onCode={(qr_token) => check({ qr_token })}
      >
        <DoorPanel id={id} state={panelState} />
      </CameraScreen>
    </UnderVerdict>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useConnection';
import { CameraScreen } from '../CameraScreen';
import { UnderVerdict, VerdictView } from '../VerdictView';
import { useCardCheck } from './useCardCheck';

export function VerifyCardScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { wording, isChecking, check, dismiss } = useCardCheck();

  return (
    <UnderVerdict
      verdict={wording && <VerdictView {...wording} onDone={dismiss} />}
    >
      <CameraScreen
        title={t('door.card.title')}
        subtitle={t('door.card.subtitle')}
        hint={t(isOnline ? 'door.card.hint' : 'door.card.offline')}
        isChecking={isChecking}
        result={wording && (wording.colour === 'green' ? 'passing' : 'held')}
        onCode={check}
      />
    </UnderVerdict>
  );
}

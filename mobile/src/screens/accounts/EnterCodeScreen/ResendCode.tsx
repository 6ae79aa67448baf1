import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Link, Text } from '../../../components';
import type { AwaitedCode } from '../../../helpers/awaitedCode';
import { showToast } from '../../../helpers/toast';
import { useIsOnline } from '../../../hooks/useConnection';
import { useSendCode } from '../useSendCode';
import { styles } from './styles';
import { useCountdown } from './useCountdown';

// A new code voids the last, so that one gets time to arrive.
const PAUSE_SECONDS = 30;

interface Props {
  awaited: AwaitedCode;
  onSent: () => void;
}

export function ResendCode({ awaited, onSent }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const sendCode = useSendCode();
  const [seconds, pause] = useCountdown({
    from: awaited.sentAt,
    seconds: PAUSE_SECONDS,
  });

  async function resend(): Promise<void> {
    await sendCode(awaited);
    pause(PAUSE_SECONDS);
    onSent();
    showToast(t('accounts.code.resent'));
  }

  return (
    <View>
      <Text variant="small" color="textSoft" centered>
        {t('accounts.code.nothingYet')}
      </Text>
      {seconds > 0 ? (
        <Text variant="small" color="muted" centered style={styles.pause}>
          {t('accounts.code.resendIn', { seconds })}
        </Text>
      ) : (
        <Link
          centered
          role="button"
          label={t('accounts.code.resend')}
          disabled={!isOnline}
          onPress={resend}
        />
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../components';
import { useUser } from '../../hooks/useSession';

export function AnswerPromise(): ReactElement {
  const { t } = useTranslation();
  const email = useUser()?.email;
  return (
    <Panel
      icon="mail-outline"
      message={
        email
          ? t('support.answerHereAndByMail', { email })
          : t('support.answerHere')
      }
    />
  );
}

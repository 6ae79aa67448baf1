import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, Skeleton } from '../../../components';
import { awaitedCode, type AwaitedCode } from '../../../helpers/awaitedCode';
import { showError } from '../../../helpers/toast';
import type { ScreenProps } from '../../../navigations/params';
import { CodeForm } from './CodeForm';

export function EnterCodeScreen({
  navigation,
}: ScreenProps<'EnterCode'>): ReactElement {
  const { t } = useTranslation();
  const [awaited, setAwaited] = useState<AwaitedCode>();

  useEffect(() => {
    awaitedCode
      .recall()
      .then((found) =>
        found ? setAwaited(found) : navigation.popTo('Welcome'),
      )
      .catch(showError);
    return navigation.addListener('beforeRemove', () => {
      awaitedCode.forget().catch(console.warn);
    });
  }, [navigation]);

  return awaited ? (
    <CodeForm awaited={awaited} />
  ) : (
    <Screen title={t('accounts.code.title')}>
      <Skeleton shape="page" />
    </Screen>
  );
}

import { DOOR_LIST_LIMIT } from '@arengo/contract/door';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isApiError } from '../../../api/apiError';
import { Icon, Text } from '../../../components';
import type { DoorState } from '../../../door/DoorState';
import { useIsOnline } from '../../../hooks/useConnection';
import { useFormat } from '../../../hooks/useFormat';
import { styles } from './styles';

/** How far this phone can be trusted without the server. */
export function ListStatus({ state }: { state: DoorState }): ReactElement {
  const { list, isLoaded, isSlow, failure } = state;
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();

  function trouble(): string | undefined {
    if (failure && !isApiError(failure)) return t('door.storageFull');
    if (!isOnline) return t('common.offline.title');
    if (isApiError(failure) && failure.status !== 0) return failure.message;
    return isSlow ? t('door.list.slow') : undefined;
  }

  function aboutList(): string {
    if (list.kind === 'saved')
      return t('door.list.saved', { ago: format.ago(list.at) });
    if (list.kind === 'tooLarge')
      return t('door.list.tooLarge', { limit: format.count(DOOR_LIST_LIMIT) });
    return t(
      isLoaded && trouble() ? `door.list.${list.kind}` : 'door.list.saving',
    );
  }

  const isWell = !trouble() && list.kind !== 'tooLarge';
  const color = isWell ? 'textSoft' : 'warn';
  const wellIcon =
    list.kind === 'saved' ? 'cloud-done-outline' : 'cloud-download-outline';
  return (
    <View style={styles.status}>
      <Icon
        name={isWell ? wellIcon : 'cloud-offline-outline'}
        size={18}
        color={color}
      />
      <Text
        variant={isWell ? 'small' : 'label'}
        color={color}
        style={styles.shrinks}
      >
        {[trouble(), aboutList()].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

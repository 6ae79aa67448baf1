import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Link, Panel } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { usePushPermission } from './usePushPermission';

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices().push;
  const { state, ask } = usePushPermission();
  if (!state || state === 'granted') return null;

  const remedy = state === 'askable' ? ask : openSystemSettings;
  return (
    <Panel
      tone="warn"
      icon="notifications-off-outline"
      title={t('notifications.permission.off')}
      message={t(`notifications.permission.${remedy ? 'why' : 'inBrowser'}`)}
    >
      {remedy && (
        <Link
          role="button"
          label={t(
            `notifications.permission.${state === 'askable' ? 'turnOn' : 'openSettings'}`,
          )}
          variant="smallStrong"
          color="warn"
          onPress={remedy}
          style={styles.link}
        />
      )}
    </Panel>
  );
}

// The target keeps its height, and lends the spare part to the panel's padding.
const styles = StyleSheet.create({
  link: { marginTop: -6, marginBottom: -12 },
});

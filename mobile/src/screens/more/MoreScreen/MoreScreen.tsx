import { CommonActions, useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup, ListRow, Mark, Screen, Text } from '../../../components';
import { AreasContext } from '../../../context/AreasContext';
import { useUser } from '../../../hooks/useSession';
import { mayOpen } from '../../../navigations/access';
import type { MoreGroup } from '../../../navigations/Area';
import { LanguageRow } from './LanguageRow';
import { ProfileHead } from './ProfileHead';
import { SignInInvitation } from './SignInInvitation';
import { SignOutRow } from './SignOutRow';
import { styles } from './styles';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const entries = use(AreasContext).flatMap(({ more = [], screens }) =>
    more.filter(({ screen }) => mayOpen(user, screens[screen]?.access)),
  );

  const rowsOf = (group: MoreGroup): ReactElement[] =>
    entries
      .filter((entry) => entry.group === group)
      .map(({ icon, label, screen }) => (
        <ListRow
          key={screen}
          icon={icon}
          title={t(label)}
          onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
        />
      ));

  return (
    <Screen title={t('common.tabs.More')}>
      {user ? <ProfileHead user={user} /> : <SignInInvitation />}
      {(['team', 'activity', 'movement'] as const).map((group) => {
        const rows = rowsOf(group);
        return (
          rows.length > 0 && (
            <ListGroup key={group} title={t(`more.groups.${group}`)}>
              {rows}
            </ListGroup>
          )
        );
      })}
      <ListGroup title={t('more.groups.account')}>
        {rowsOf('account')}
        <LanguageRow />
      </ListGroup>
      {user && (
        <ListGroup>
          <SignOutRow />
        </ListGroup>
      )}
      <View style={styles.colophon}>
        <Mark width={36} seats="primary" />
        <Text variant="caption" color="muted">
          {t('more.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </Screen>
  );
}

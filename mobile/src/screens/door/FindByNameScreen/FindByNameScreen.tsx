import { LONGEST_SEARCH, MOST_NAME_MATCHES } from '@arengo/contract/door';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Panel, Screen, Skeleton, Text, TextField } from '../../../components';
import { useDoor } from '../../../hooks/useDoor';
import type { ScreenProps } from '../../../navigations/params';
import { OutcomeView } from '../OutcomeView';
import { useCheckIn } from '../useCheckIn';
import { UnderVerdict } from '../VerdictView';
import { MatchRow } from './MatchRow';
import { useNameSearch } from './useNameSearch';

const ICONS = {
  idle: 'people-outline',
  nobody: 'search-outline',
  noList: 'cloud-offline-outline',
} as const;

export function FindByNameScreen({
  route,
  navigation,
}: ScreenProps<'FindByName'>): ReactElement {
  const { id } = route.params;
  const { t } = useTranslation();
  const [{ list }, door] = useDoor(id);
  const { outcome, isChecking, check, undo } = useCheckIn(door);
  const { control } = useForm({ defaultValues: { text: '' } });
  const { matches, without } = useNameSearch(
    id,
    useWatch({ control, name: 'text' }),
  );

  function checkIn(ticket_id: string): Promise<void> {
    Keyboard.dismiss();
    return check({ ticket_id });
  }

  const noMatches =
    without === 'searching' ? (
      <Skeleton />
    ) : (
      <Panel
        icon={ICONS[without]}
        title={t(`door.find.${without}.title`)}
        message={t(`door.find.${without}.message`)}
      />
    );

  return (
    <UnderVerdict
      verdict={
        outcome && (
          <OutcomeView
            outcome={outcome}
            list={list}
            onDone={() => navigation.popTo('Scanner', { id })}
            onUndo={undo}
          />
        )
      }
    >
      <Screen title={t('door.find.title')}>
        <TextField
          control={control}
          name="text"
          label={t('door.find.label')}
          maxLength={LONGEST_SEARCH}
          autoFocus
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
        />
        {matches.length === 0 ? (
          noMatches
        ) : (
          <View role="list">
            {matches.map((entry) => (
              <MatchRow
                key={entry.ticket_id}
                entry={entry}
                disabled={isChecking}
                onCheckIn={() => checkIn(entry.ticket_id)}
              />
            ))}
          </View>
        )}
        {matches.length === MOST_NAME_MATCHES && (
          <Text variant="small" color="muted" centered>
            {t('door.find.more')}
          </Text>
        )}
      </Screen>
    </UnderVerdict>
  );
}

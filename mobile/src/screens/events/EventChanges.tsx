import type { Ticket } from '@arengo/contract/tickets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Panel, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { changesOf, type EventOutline } from '../../utils/events';

interface Props {
  event: EventOutline;
  ticket?: Ticket;
}

const ICONS = { time: 'time-outline', place: 'location-outline' } as const;

export function EventChanges({ event, ticket }: Props): ReactElement[] {
  const { t } = useTranslation();
  return changesOf(event, ticket, useFormat()).map(({ of, was, now }) => (
    <Panel
      key={of}
      tone="warn"
      icon={ICONS[of]}
      title={t(`events.changed.${of}`)}
    >
      <Text variant="small" color="warn">
        {`${t('events.changed.was')} `}
        <Text variant="small" color="warn" style={styles.struck}>
          {was}
        </Text>
      </Text>
      <Text variant="small">
        {`${t('events.changed.now')} `}
        <Text variant="smallStrong">{now}</Text>
      </Text>
    </Panel>
  ));
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});

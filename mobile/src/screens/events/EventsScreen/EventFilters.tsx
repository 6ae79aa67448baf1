import { regionSchema, type Region } from '@arengo/contract/core';
import { eventTypeSchema, type EventType } from '@arengo/contract/events';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Select } from '../../../components';
import { styles } from './styles';

export interface EventFilter {
  type?: EventType;
  region?: Region;
}

interface Props {
  value: EventFilter;
  onChange: (filter: EventFilter) => void;
}

export function EventFilters({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const types = [undefined, ...eventTypeSchema.options].map((type) => ({
    value: type,
    label: type ? t(`events.types.${type}`) : t('events.filters.allTypes'),
  }));
  const regions = [undefined, ...regionSchema.options].map((region) => ({
    value: region,
    label: region ?? t('events.filters.allRegions'),
  }));

  return (
    <View style={styles.filters}>
      <View style={styles.filter}>
        <Select
          label={t('events.filters.type')}
          options={types}
          value={value.type}
          onChange={(type) => onChange({ ...value, type })}
        />
      </View>
      <View style={styles.filter}>
        <Select
          label={t('events.filters.region')}
          options={regions}
          value={value.region}
          onChange={(region) => onChange({ ...value, region })}
        />
      </View>
    </View>
  );
}

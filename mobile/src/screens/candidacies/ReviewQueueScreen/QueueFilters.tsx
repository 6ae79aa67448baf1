import {
  electionTypeSchema,
  queueStatusSchema,
  type QueueFilter,
} from '@arengo/contract/candidacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Select } from '../../../components';
import { styles } from './styles';

interface Props {
  value: QueueFilter;
  onChange: (filter: QueueFilter) => void;
}

export function QueueFilters({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const statuses = [undefined, ...queueStatusSchema.options].map((status) => ({
    value: status,
    label: status
      ? t(`candidacies.statuses.${status}`)
      : t('candidacies.queue.waiting'),
  }));
  const elections = [undefined, ...electionTypeSchema.options].map((type) => ({
    value: type,
    label: type
      ? t(`candidacies.elections.${type}`)
      : t('candidacies.queue.allElections'),
  }));

  return (
    <View style={styles.filters}>
      <View style={styles.filter}>
        <Select
          label={t('candidacies.queue.status')}
          options={statuses}
          value={value.status}
          onChange={(status) => onChange({ ...value, status })}
        />
      </View>
      <View style={styles.filter}>
        <Select
          label={t('candidacies.fields.election_type')}
          options={elections}
          value={value.election_type}
          onChange={(election_type) => onChange({ ...value, election_type })}
        />
      </View>
    </View>
  );
}

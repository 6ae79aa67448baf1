import {
  usualReasonSchema,
  type ReportedPost,
} from '@arengo/contract/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Eyebrow, Text } from '../../../components';
import { styles } from './styles';

export function Reasons({
  reasons,
}: Pick<ReportedPost, 'reasons'>): ReactElement {
  const { t } = useTranslation();
  const total = reasons.reduce((sum, { count }) => sum + count, 0);

  function inWords(reason: string): string {
    const usual = usualReasonSchema.safeParse(reason).data;
    return usual ? t(`community.report.reasons.${usual}`) : `“${reason}”`;
  }

  return (
    <View style={styles.reasons}>
      <Eyebrow>{t('community.moderation.reports', { count: total })}</Eyebrow>
      {reasons.map(({ reason, count }) => (
        <Text key={reason} variant="small">
          {count > 1 ? `${inWords(reason)} × ${count}` : inWords(reason)}
        </Text>
      ))}
    </View>
  );
}

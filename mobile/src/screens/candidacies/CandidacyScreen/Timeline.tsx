import { awaitsReview, type Candidacy } from '@arengo/contract/candidacies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Text } from '../../../components';
import { colors, tones, type Tone } from '../../../constants';
import { useFormat } from '../../../hooks/useFormat';
import { ReviewerNote } from '../ReviewerNote';
import { STATUS_TONES } from '../CandidacyBadge';
import { styles } from './styles';

interface Entry {
  title: string;
  detail: string;
  /** Left out for what has yet to happen. */
  tone?: Tone;
  note?: string | null;
}

// Further back than this, a date needs its year.
const RECENT_DAYS = 180;

export function Timeline({
  candidacy: { status, timeline },
  isOwn,
}: {
  candidacy: Candidacy;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function when(at: string): string {
    const daysAgo = -format.daysFromToday(at);
    return daysAgo === 0
      ? t('candidacies.timeline.today', { time: format.instant(at, 'time') })
      : format.instant(at, daysAgo < RECENT_DAYS ? 'dayMonthTime' : 'fullTime');
  }

  const entries = timeline.map((step): Entry => ({
    title: t(`candidacies.statuses.${step.status}`),
    detail: [when(step.at), step.reviewer_name].filter(Boolean).join(' · '),
    tone: step === timeline.at(-1) ? STATUS_TONES[status] : 'good',
    note: step.note,
  }));
  if (status === 'draft')
    entries.push({
      title: t('candidacies.timeline.draft'),
      detail: t('candidacies.timeline.draftHint'),
    });
  if (isOwn && awaitsReview(status))
    entries.push({
      title: t('candidacies.timeline.decision'),
      detail: t('candidacies.timeline.decisionHint'),
    });

  return (
    <Card style={styles.timeline}>
      {entries.map(({ title, detail, tone, note = null }, index) => {
        const hasNext = index < entries.length - 1;
        return (
          <View key={index} accessible style={styles.step}>
            <View style={styles.rail}>
              <View
                style={[
                  styles.dot,
                  tone
                    ? { backgroundColor: colors[tones[tone].ink] }
                    : styles.dotAhead,
                ]}
              />
              {hasNext && <View style={styles.line} />}
            </View>
            <View style={[styles.words, hasNext && styles.beforeNext]}>
              <Text variant="bodyStrong" color={tone ? 'text' : 'muted'}>
                {title}
              </Text>
              <Text variant="small" color={tone ? 'textSoft' : 'muted'}>
                {detail}
              </Text>
              <ReviewerNote note={note} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

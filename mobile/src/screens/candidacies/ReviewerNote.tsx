import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Text } from '../../components';
import { colors, radius, spacing } from '../../constants';

interface Props {
  note: string | null;
  lines?: number;
}

export function ReviewerNote({ note, lines }: Props): ReactElement | null {
  const { t } = useTranslation();
  return note ? (
    <View style={styles.note}>
      <Eyebrow>{t('candidacies.timeline.note')}</Eyebrow>
      <Text variant="small" color="textSoft" numberOfLines={lines}>
        {note}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  note: {
    gap: 2,
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.panel,
    backgroundColor: colors.fill,
  },
});

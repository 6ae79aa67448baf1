import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Text } from '../../components';
import { spacing } from '../../constants';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  name: string | null;
  at: string;
  avatarSize?: number;
}

export function Byline({ name, at, avatarSize }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.line}>
      <Avatar name={name} size={avatarSize} />
      <Text variant="small" color="textSoft" style={styles.words}>
        <Text variant="smallStrong" color="textSoft">
          {name ?? t('community.deletedUser')}
        </Text>
        {` · ${format.ago(at)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  words: { flexShrink: 1 },
});

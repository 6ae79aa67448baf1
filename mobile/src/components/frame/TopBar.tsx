import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants';
import { Text } from '../basics/Text';
import { Hemicycle } from '../brand/Hemicycle';
import { Mark } from '../brand/Mark';
import { IconButton } from '../controls/IconButton';
import { AreaSlot } from './AreaSlot';

export interface TopBarProps {
  title?: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** Extends the bar downwards, over the hemicycle: an eyebrow and a large title. */
  hero?: ReactNode;
}

export function TopBar({
  title,
  actions,
  hero,
  isTab,
}: TopBarProps & { isTab: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      {hero ? <Hemicycle width={290} right={-62} bottom={-32} /> : null}
      <View style={styles.row}>
        {isTab ? (
          <View style={styles.mark}>
            <Mark width={40} />
          </View>
        ) : (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.title}>
          {title ? (
            <Text
              role="heading"
              variant="heading"
              color="white"
              numberOfLines={2}
            >
              {title}
            </Text>
          ) : null}
        </View>
        {actions}
        {isTab && <AreaSlot name="headerAction" />}
      </View>
      {hero ? <View style={styles.hero}>{hero}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { overflow: 'hidden', backgroundColor: colors.primary },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  mark: { marginLeft: 10, marginRight: spacing.sm },
  title: { flex: 1, padding: spacing.xs },
  hero: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
  },
});

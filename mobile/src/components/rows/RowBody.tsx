import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, spacing } from '../../constants';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';

export interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
}

export function RowBody({
  title,
  detail,
  icon,
  danger,
  disabled,
  children,
}: RowProps & { children: ReactNode }): ReactElement {
  const ink = danger ? 'bad' : undefined;
  return (
    <View style={[styles.row, disabled && styles.unavailable]}>
      {icon && <Icon name={icon} color={ink} />}
      <View style={styles.words}>
        <Text variant="bodyStrong" color={ink}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="textSoft">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  unavailable: { opacity: 0.5 },
  words: { flex: 1 },
});

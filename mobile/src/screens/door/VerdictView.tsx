import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import {
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, Icon, Text } from '../../components';
import { colors, radius, spacing } from '../../constants';

const GREEN_LASTS = 3000;

const LOOKS = {
  green: {
    ground: 'good',
    ink: 'white',
    mark: 'good',
    icon: 'checkmark',
    feel: NotificationFeedbackType.Success,
  },
  amber: {
    ground: 'amber',
    ink: 'black',
    mark: 'warn',
    icon: 'help',
    feel: NotificationFeedbackType.Warning,
  },
  red: {
    ground: 'bad',
    ink: 'white',
    mark: 'bad',
    icon: 'close',
    feel: NotificationFeedbackType.Error,
  },
} as const;

export interface Wording {
  colour: keyof typeof LOOKS;
  title: string;
  lines: (string | null | undefined | false)[];
  /** Small print, such as how old the list behind the verdict is. */
  note?: string;
}

interface Props extends Wording {
  doneLabel?: string;
  onDone(): void;
  second?: { label: string; onPress(): unknown };
}

/** A result that fills the screen, and can be felt and heard. Green clears by itself. */
export function VerdictView({
  colour,
  title,
  note,
  doneLabel,
  onDone,
  second,
  ...wording
}: Props): ReactElement {
  const { t } = useTranslation();
  const { ground, ink, mark, icon, feel } = LOOKS[colour];
  const lines = wording.lines.filter((line) => typeof line === 'string');
  const spoken = [title, ...lines].join('. ');
  const finish = useEffectEvent(onDone);

  useEffect(() => {
    notificationAsync(feel).catch(console.warn);
    AccessibilityInfo.announceForAccessibility(spoken);
    if (colour !== 'green') return;
    const timer = setTimeout(() => finish(), GREEN_LASTS);
    return () => clearTimeout(timer);
  }, [colour, feel, spoken]);

  return (
    <SafeAreaView
      testID={`verdict-${colour}`}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors[ground] }]}
    >
      {colour === 'amber' && <StatusBar style="dark" />}
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.disc}>
          <Icon name={icon} size={72} color={mark} />
        </View>
        <View role="alert">
          <Text
            role="heading"
            variant="display"
            color={ink}
            centered
            style={styles.title}
          >
            {title}
          </Text>
          {lines.map((line) => (
            <Text key={line} variant="lead" color={ink} centered>
              {line}
            </Text>
          ))}
        </View>
      </ScrollView>
      <View style={styles.actions}>
        {note ? (
          <Text variant="small" color={ink} centered>
            {note}
          </Text>
        ) : null}
        <Button
          variant="white"
          label={doneLabel ?? t('door.scanNext')}
          onPress={onDone}
        />
        {second && (
          <Button
            variant={colour === 'amber' ? 'primary' : 'outline'}
            {...second}
          />
        )}
      </View>
    </SafeAreaView>
  );
}

/** Lays a verdict over a screen that keeps running, hidden from screen readers. */
export function UnderVerdict({
  verdict,
  children,
}: {
  verdict: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.fill}>
      <View aria-hidden={Boolean(verdict)} style={styles.fill}>
        {children}
      </View>
      {verdict}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  disc: {
    width: 108,
    height: 108,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
  title: { marginBottom: spacing.sm },
  actions: { gap: spacing.md, padding: spacing.lg },
});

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
import { Button, Text } from '../../components';
import { colors, spacing } from '../../constants';
import { VerdictMark } from './VerdictMark';

const GREEN_LASTS = 3000;
/** In the largest type, a small phone would break it in the middle. */
const LONG_WORD = /\S{14}/;

const LOOKS = {
  green: {
    ground: 'good',
    ink: 'white',
    mark: 'good',
    feel: NotificationFeedbackType.Success,
  },
  amber: {
    ground: 'amber',
    ink: 'black',
    mark: 'warn',
    feel: NotificationFeedbackType.Warning,
  },
  red: {
    ground: 'bad',
    ink: 'white',
    mark: 'bad',
    feel: NotificationFeedbackType.Error,
  },
} as const;

export interface Wording {
  colour: keyof typeof LOOKS;
  title: string;
  holder?: string | null;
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
  holder,
  note,
  doneLabel,
  onDone,
  second,
  ...wording
}: Props): ReactElement {
  const { t } = useTranslation();
  const { ground, ink, mark, feel } = LOOKS[colour];
  const lines = wording.lines.filter((line) => typeof line === 'string');
  const spoken = [title, holder, ...lines].filter(Boolean).join('. ');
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
        <VerdictMark tone={mark} />
        <View role="alert" style={styles.words}>
          <Text
            role="heading"
            variant={LONG_WORD.test(title) ? 'title' : 'display'}
            color={ink}
            centered
            style={styles.title}
          >
            {title}
          </Text>
          {holder ? (
            <Text variant="heading" color={ink} centered>
              {holder}
            </Text>
          ) : null}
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
      {/* Were it flattened while not hidden, each verdict would detach the camera. */}
      <View
        collapsable={false}
        aria-hidden={Boolean(verdict)}
        style={styles.fill}
      >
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
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  words: { gap: spacing.xs },
  title: { marginBottom: spacing.xs },
  actions: { gap: spacing.md, padding: spacing.lg },
});

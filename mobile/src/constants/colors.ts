// JSON, so that the native configuration can read the same values.
import brand from './brand.json';

export const colors = {
  ...brand,
  accentText: '#C90057',
  accentOnDark: '#FFB8D6',
  plum: '#9A1899',
  notice: '#1C315E',

  page: '#FFFFFF',
  fill: '#F7F7F7',
  highlight: '#F8F6FF',
  divider: '#ECECEF',
  border: '#DDDDDD',
  control: '#8B8B96',
  text: '#333333',
  textSoft: '#555555',
  muted: '#6B6B76',

  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
  onDarkSoft: '#DDD9FA',
  onDarkLine: 'rgba(255, 255, 255, 0.5)',
  scrim: 'rgba(0, 0, 0, 0.55)',

  good: '#0B7A43',
  goodTint: '#E3F6EC',
  warn: '#8A5300',
  warnTint: '#FFF2D6',
  bad: '#C21F2E',
  badTint: '#FDE8EA',
  infoTint: '#EEEBFF',

  /** The scanner's ground, and its verdict between green and red. */
  night: '#1B1B21',
  amber: '#FFB627',
};
export type ColorName = keyof typeof colors;

export type Tone = 'good' | 'warn' | 'bad' | 'info' | 'neutral';

/** A status colour and the tint on which it keeps its contrast. */
export const tones: Record<Tone, { ink: ColorName; tint: string }> = {
  good: { ink: 'good', tint: colors.goodTint },
  warn: { ink: 'warn', tint: colors.warnTint },
  bad: { ink: 'bad', tint: colors.badTint },
  info: { ink: 'primary', tint: colors.infoTint },
  neutral: { ink: 'textSoft', tint: colors.divider },
};

export const gradients = {
  art: [colors.primary, colors.violet, colors.plum],
  card: [colors.primary, colors.violet],
} as const;

export const shadows = {
  card: '0 1px 3px rgba(0, 0, 0, 0.06)',
  raised: '0 6px 18px rgba(29, 18, 131, 0.3)',
};

/** The app's tokens. No colour or font size is written anywhere else in the office. */
export const colors = {
  primary: '#1D1283',
  welcome: '#2819B3',
  violet: '#492ED1',
  accent: '#E20062',
  accentText: '#C90057',
  noticePanel: '#1C315E',
  page: '#FFFFFF',
  fill: '#F7F7F7',
  border: '#DDDDDD',
  divider: '#ECECEF',
  text: '#333333',
  softText: '#555555',
  muted: '#6B6B76',
  hover: '#F8F7FF',
  scrim: 'rgba(14, 9, 58, 0.55)',
  onBrand: '#FFFFFF',
  onBrandSoft: '#D5D0FA',
  onBrandAccent: '#FFB3D4',
  onBrandWash: 'rgba(255, 255, 255, 0.12)',
} as const;

export const tones = {
  good: { ink: '#0B7A43', tint: '#E3F6EC' },
  warn: { ink: '#8A5300', tint: '#FFF2D6' },
  bad: { ink: '#C21F2E', tint: '#FDE8EA' },
  info: { ink: '#1D1283', tint: '#EEEBFF' },
  plain: { ink: '#555555', tint: '#EFEFF1' },
} as const;
export type Tone = keyof typeof tones;

export const fontSizes = {
  caption: '0.75rem',
  small: '0.875rem',
  body: '1rem',
  lead: '1.125rem',
  heading: '1.25rem',
  title: '1.625rem',
  display: '2.1875rem',
} as const;

export const radii = {
  input: '8px',
  card: '10px',
  badge: '12px',
  sheet: '20px',
} as const;

export const cardShadow = '0 1px 3px rgba(29, 18, 131, 0.07)';
export const TOUCH_TARGET = 44;

export const ON_PHONE = '@media (max-width: 599.95px)';

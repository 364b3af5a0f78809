import type { TextStyle } from 'react-native';

export const colors = {
  background: '#000000',
  sheet: '#0d0d0d',
  card: '#141414',
  cardBorder: '#222222',
  control: '#1c1c1c',
  controlBorder: '#2a2a2a',
  track: '#3a3a3a',
  scrim: 'rgba(0, 0, 0, 0.6)',
  badge: 'rgba(0, 0, 0, 0.8)',
  transparent: 'transparent',
  accent: '#2ed373',
  onAccent: '#000000',
  accentFill: '#0c1f14',
  accentMuted: '#1d5c37',
  toggleTrack: '#27ae60',
  warning: '#e6a122',
  error: '#ff453a',
  errorFill: '#1a0b0a',
  text: '#ffffff',
  textSecondary: '#aaaaaa',
  textMuted: '#8e8e93',
} as const;
export type ColorName = keyof typeof colors;

export const spacing = { tiny: 4, small: 8, medium: 10, large: 14, gutter: 20 } as const;

export const radii = { segment: 9, control: 12, card: 14, sheet: 24, dock: 26, pill: 999 } as const;

/** An app icon's corner radius, as a fraction of its size. */
export const ICON_RADIUS_RATIO = 0.22;

export const sizes = {
  touchTarget: 48,
  tileIcon: 64,
  rowIcon: 52,
  smallIcon: 40,
  maxContentWidth: 640,
} as const;

export const motion = {
  tilePressScale: 0.85,
  rowPressScale: 0.96,
  longPressMs: 300,
  fadeMs: 150,
  spring: { mass: 1, stiffness: 420, damping: 24 },
} as const;

export const typography = {
  tabTitle: { fontSize: 28, fontWeight: '700' },
  title: { fontSize: 22, fontWeight: '700' },
  heading: { fontSize: 17, fontWeight: '700' },
  row: { fontSize: 16 },
  rowStrong: { fontSize: 16, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 22 },
  button: { fontSize: 15, fontWeight: '700' },
  label: { fontSize: 14, fontWeight: '500' },
  detail: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12 },
  tile: { fontSize: 11, fontWeight: '500' },
  section: { fontSize: 12, fontWeight: '500', letterSpacing: 0.8, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** The font scale limit for text in a control of fixed size, such as the dock. */
export const COMPACT_FONT_SCALE = 1.3;

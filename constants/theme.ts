import type { TextStyle } from 'react-native';

export const colors = {
  page: '#0f172a',
  card: '#1e293b',
  border: '#334155',
  controlOutline: '#64748b',
  tabBar: '#020617',
  tabBarOverlay: '#020617e6',
  avatar: '#e0f2fe',
  switchThumb: '#ffffff',
  backdrop: '#020617b3',
  headerGradient: ['#0369a1', '#0c4a6e'],
  headerCircle: '#ffffff0a',
  headerControl: '#ffffff1f',
  ownMessage: '#0369a1',
} as const;

/** Accent colors. `tint` is `fill` at 15% opacity. */
export const tones = {
  primary: { fill: '#0ea5e9', text: '#38bdf8', tint: '#0ea5e926' },
  success: { fill: '#10b981', text: '#34d399', tint: '#10b98126' },
  warning: { fill: '#f59e0b', text: '#fbbf24', tint: '#f59e0b26' },
  danger: { fill: '#ef4444', text: '#f87171', tint: '#ef444426' },
  neutral: { fill: '#94a3b8', text: '#cbd5e1', tint: '#94a3b826' },
} as const;

export type Tone = keyof typeof tones;

export const textColors = {
  default: '#ffffff',
  label: '#cbd5e1',
  secondary: '#94a3b8',
  headerSubtitle: '#e0f2fe',
  onAccent: '#0f172a',
  onAvatar: '#0c4a6e',
  primary: tones.primary.text,
  success: tones.success.text,
  warning: tones.warning.text,
  danger: tones.danger.text,
  neutral: tones.neutral.text,
} as const;

export type TextColor = keyof typeof textColors;

export const fontFamilies = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semiBold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 40, fontFamily: fontFamilies.bold },
  title: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.bold },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fontFamilies.semiBold },
  button: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.semiBold },
  body: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.regular },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontFamily: fontFamilies.semiBold },
  chip: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.medium },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.semiBold },
  secondary: { fontSize: 13, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** `maxFontSizeMultiplier` for display text, and for text that does not scroll, such as a header. */
export const LIMITED_FONT_SCALE = 1.4;

/** `maxFontSizeMultiplier` for text inside a shape of fixed size, such as a ring or a tab. */
export const FIXED_SHAPE_FONT_SCALE = 1.2;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  badge: 8,
  input: 12,
  tile: 12,
  button: 16,
  card: 20,
  chip: 24,
  tabBar: 24,
  header: 28,
  sheet: 28,
} as const;

export const sizes = {
  control: 56,
  touchTarget: 48,
  row: 64,
  codeCellWidth: 64,
  codeCellHeight: 72,
  countdownRing: 56,
  tabBar: 72,
} as const;

export const motion = {
  durationMs: 200,
  pressedScale: 0.97,
} as const;

import type { TextStyle } from 'react-native';

export const colors = {
  page: '#FFFFFF',
  ink: '#000000',
  muted: '#666666',
  card: '#F0F4F8',
  /** An empty place in a grid. */
  vacant: '#F7F9FB',
  border: '#D0D8DC',
  track: '#E0E7ED',
  hero: '#000000',
  onHero: '#FFFFFF',
  heroMuted: '#A0B0B9',
  heroControl: '#262626',
  heroWarning: '#FFB866',
  /** For fills, and for text on black. Text on a light ground takes `accentText`. */
  accent: '#32BCAD',
  accentText: '#0B7266',
  success: '#154A22',
  danger: '#C62828',
  info: '#1259A5',
  warning: '#A83B00',
  neutral: '#555555',
  scrim: 'rgba(0, 0, 0, 0.5)',
} as const;
export type ColorName = keyof typeof colors;

/** A text colour with the tint that it sits on. Each pair has a contrast of 4.5 or more. */
export const tones = {
  success: { text: 'success', fill: '#E8F8EE', border: '#E8F8EE' },
  danger: { text: 'danger', fill: '#FFEBEE', border: '#FFEBEE' },
  info: { text: 'info', fill: '#E3F2FD', border: '#E3F2FD' },
  warning: { text: 'warning', fill: '#FFF4E5', border: '#FFE0B2' },
  accent: { text: 'accentText', fill: '#DDF5F2', border: '#DDF5F2' },
  neutral: { text: 'neutral', fill: colors.track, border: colors.border },
} as const satisfies Record<string, { text: ColorName; fill: string; border: string }>;
export type Tone = keyof typeof tones;

export const radius = { badge: 8, card: 12, button: 14, hero: 16, chip: 20, sheet: 24, signIn: 32 } as const;

export const space = { xs: 4, sm: 8, between: 10, md: 12, card: 14, gutter: 20, xl: 32 } as const;

export const size = { target: 44, field: 48, button: 52, drawer: 280, column: 520 } as const;

/** Each weight is its own family, since Android does not pick a weight among loaded fonts. */
export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 34, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23 },
  row: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  strong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  meta: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, color: colors.muted },
  metaStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
    color: colors.muted,
  },
  tiny: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** How far a phone's large text setting may enlarge text. `limited` is for large type, and what never scrolls away. */
export const textGrowth = { full: 2, limited: 1.4 } as const;

/** The pale bordered surface of cards, fields and chips. */
export const surface = {
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: radius.card,
} as const;

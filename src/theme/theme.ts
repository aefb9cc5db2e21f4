export const colors = {
  text: '#14141F',
  textSecondary: '#565A6B',
  textInverse: '#FFFFFF',
  surface: '#FFFFFF',
  field: '#F3F4F8',
  border: '#DDE0EA',
  divider: '#ECEEF2',
  track: '#DCE1EA',
  chartMuted: '#BFE0F3',
  scrim: 'rgba(20, 20, 31, 0.45)',
  backdrop: ['#DAE5F3', '#EAECF8', '#F1E4E0'],
  /** Blends scrolling content into the backdrop above a transparent footer. */
  footerFade: ['rgba(238, 231, 233, 0)', 'rgba(238, 231, 233, 1)'],
} as const;

/** Each `color` has at least 4.5:1 contrast on white and on its `tint`. */
export const tones = {
  accent: { color: '#0369A1', tint: '#E0F2FE' },
  onSite: { color: '#0F766E', tint: '#D5F5EF' },
  loaded: { color: '#B4480A', tint: '#FFEDD5' },
  enRoute: { color: '#1D4ED8', tint: '#DBEAFE' },
  dumping: { color: '#7E22CE', tint: '#F3E8FF' },
  neutral: { color: '#5B6472', tint: '#ECEEF2' },
  success: { color: '#15753A', tint: '#DCFCE7' },
  warning: { color: '#92400E', tint: '#FEF3C7' },
  danger: { color: '#B91C1C', tint: '#FEE2E2' },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { small: 8, field: 16, card: 20, sheet: 28, pill: 999 } as const;

export const touchTarget = { minimum: 44, regular: 52, driver: 56, driverMain: 72 } as const;

/** A weight is chosen by family: Android ignores `fontWeight` for a bundled font. */
export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 27, letterSpacing: -0.2 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 17 },
} as const;

export const MAX_FONT_SCALE = 1.5;

export const shadows = {
  card: { boxShadow: '0 4px 14px rgba(20, 20, 31, 0.06)' },
  floating: { boxShadow: '0 4px 14px rgba(20, 20, 31, 0.16)' },
  action: { boxShadow: '0 6px 16px rgba(3, 105, 161, 0.3)' },
} as const;

// tailwind.config.js loads this module in Node, so it must not import React Native.

export const colors = {
  screen: '#0F0F13',
  card: '#1C1C22',
  control: '#2A2A35',
  border: '#2A2A35',
  track: '#3F3F4A',
  tabBar: '#000000',
  black: '#000000',
  white: '#FFFFFF',
  primary: '#FFFFFF',
  secondary: '#A1A1AA',
  disabled: '#52525B',
  onAccent: '#0F0F13',
  lime: '#C4F135',
  cyan: '#00B4D8',
  link: '#18A2FB',
  error: '#FF453A',
  errorText: '#FF6B62',
  warning: '#FFD60A',
  success: '#32D74B',
  orange: '#FF9F43',
  violet: '#B79CFF',
  pink: '#FF8FB1',
  turf: '#17291D',
  water: '#0E2431',
} as const;

export type ColorName = keyof typeof colors;

/** The two stripe colors of a drawn pitch, by surface. */
export const surfaceColors = {
  grass: ['#2B7A2F', '#256C2A'],
  artificial: ['#1D7039', '#196332'],
  indoor: ['#96602F', '#885629'],
  futsal: ['#17598A', '#144F7C'],
  sand: ['#B08D4F', '#A58346'],
} as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typeScale = {
  score: { fontSize: 64, lineHeight: 72, letterSpacing: -2, weight: 'bold' },
  hero: { fontSize: 40, lineHeight: 48, letterSpacing: -1.2, weight: 'bold' },
  display: {
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.7,
    weight: 'bold',
  },
  title: {
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
    weight: 'semibold',
  },
  heading: {
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
    weight: 'semibold',
  },
  body: {
    fontSize: 16,
    lineHeight: 24,
    letterSpacing: -0.1,
    weight: 'regular',
  },
  small: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular' },
  caption: {
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0,
    weight: 'regular',
  },
} as const;

export type TextVariant = keyof typeof typeScale;

/** The limits of the system text size. Large text follows it less than small text, as on iOS. */
export const maxFontScales: Record<TextVariant, number> = {
  score: 1,
  hero: 1.1,
  display: 1.2,
  title: 1.3,
  heading: 1.5,
  body: 1.7,
  small: 1.7,
  caption: 1.7,
};

export const radii = { badge: 8, control: 12, card: 20, sheet: 28 } as const;

export const sizes = { gutter: 16, touch: 44, control: 48, goal: 64 } as const;

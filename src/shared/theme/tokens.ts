import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#f7f8fa',
  surface: '#ffffff',
  surfaceVariant: '#f1f3f5',
  outline: '#d8dee4',
  text: '#101418',
  mutedText: '#59636e',
  primary: '#0969da',
  primaryContainer: '#ddf4ff',
  onPrimary: '#ffffff',
  success: '#047857',
  successContainer: '#daf8e7',
  warning: '#a84d08',
  warningContainer: '#fff7df',
  error: '#c21f1f',
  errorContainer: '#fee2e2',
  merged: '#7340d0',
  mergedContainer: '#f3ecff',
  codeBackground: '#0a1020',
  codeForeground: '#edf3ff',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0d1117',
  surface: '#161b22',
  surfaceVariant: '#21262d',
  outline: '#30363d',
  text: '#f0f6fc',
  mutedText: '#9aa4af',
  primary: '#58a6ff',
  primaryContainer: '#10233a',
  onPrimary: '#06101a',
  success: '#57d364',
  successContainer: '#132619',
  warning: '#f2cc60',
  warningContainer: '#2d2410',
  error: '#ff7b72',
  errorContainer: '#31191b',
  merged: '#bc8cff',
  mergedContainer: '#241a38',
  codeBackground: '#07111b',
  codeForeground: '#d6deeb',
};

/** The foreground and container color that express each status. */
export const toneColors = {
  neutral: { foreground: 'mutedText', container: 'surfaceVariant' },
  primary: { foreground: 'primary', container: 'primaryContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  merged: { foreground: 'merged', container: 'mergedContainer' },
} as const satisfies Record<string, { foreground: ColorName; container: ColorName }>;

export type Tone = keyof typeof toneColors;

/** Fills behind initials, the same in both themes. */
export const initialsColors = {
  foreground: '#ffffff',
  fills: ['#0969da', '#7340d0', '#047857', '#a84d08', '#b4237a', '#0e7490', '#4f46e5', '#be3a2b'],
};

export const spacing = { xxs: 4, xs: 6, sm: 8, ms: 10, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 6, md: 8, lg: 12, full: 999 } as const;

export const MIN_TOUCH_TARGET_DP = 44;

/** PostScript names. Select a weight by family: `fontWeight` would leave the bundled fonts. */
export const fonts = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  code: 'JetBrainsMono-Regular',
  codeBold: 'JetBrainsMono-Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  rowTitle: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  button: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fonts.code, fontSize: 12, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

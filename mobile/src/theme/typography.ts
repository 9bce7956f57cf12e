import type { TextStyle } from 'react-native';

/** One family per weight: Android resolves an asset font by its file name. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

const { regular, medium, semiBold, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: semiBold, fontSize: 18, lineHeight: 24 },
  subheading: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  rowTitle: { fontFamily: medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

/** Limits on the system's font scale. `control` is for buttons, fields and pinned headers. */
export const maxFontScales = { text: 2, control: 1.5 } as const;

/** Above this size, a price or a long word exceeds the narrowest screen. */
export const MAX_FONT_SIZE = 40;

export type TextVariant = keyof typeof typography;

import type {TextStyle} from 'react-native';

// Each value is both the file name (Android) and the PostScript name (iOS). Setting `fontWeight`
// beside one makes Android fall back to the system font.
export const fonts = {
  regular: 'BricolageGrotesque-Regular',
  semibold: 'BricolageGrotesque-SemiBold',
  bold: 'BricolageGrotesque-Bold',
} as const;

export type FontWeight = keyof typeof fonts;

/** Bricolage Grotesque has no IPA, Arabic, Devanagari, Hangul or Chinese glyphs. */
export const systemFonts = {
  regular: {fontFamily: 'System', fontWeight: '400'},
  semibold: {fontFamily: 'System', fontWeight: '600'},
  bold: {fontFamily: 'System', fontWeight: '700'},
} as const satisfies Record<FontWeight, TextStyle>;

export const typography = {
  score: {fontFamily: fonts.bold, fontSize: 44, lineHeight: 48, letterSpacing: -1},
  title: {fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4},
  heading: {fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2},
  label: {fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22},
  labelSmall: {fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20},
  body: {fontFamily: fonts.regular, fontSize: 15, lineHeight: 22},
  passage: {fontFamily: fonts.regular, fontSize: 17, lineHeight: 28},
  transcript: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 28},
  caption: {fontFamily: fonts.regular, fontSize: 13, lineHeight: 18},
  badge: {fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

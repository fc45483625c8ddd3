// Each weight is its own family. With `fontWeight` set, Android falls back to the system font.
export const FONT_FAMILIES = {
  regular: 'PretendardStd-Regular',
  medium: 'PretendardStd-Medium',
  semiBold: 'PretendardStd-SemiBold',
  bold: 'PretendardStd-Bold',
} as const;

export const MAX_FONT_SCALE = 2;

export const TEXT_PRESETS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 26, lineHeight: 34 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 24 },
  strong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextPreset = keyof typeof TEXT_PRESETS;

import { Platform } from 'react-native';

// Phones load one font file per weight; browsers select the weight within one CSS family.
function createFont(style, fontWeight) {
  if (Platform.OS === 'web') return { fontFamily: 'Pretendard, sans-serif', fontWeight };
  return { fontFamily: `Pretendard-${style}` };
}

export const fonts = {
  medium: createFont('Medium', '500'),
  bold: createFont('Bold', '700'),
  extraBold: createFont('ExtraBold', '800'),
};

export const typography = {
  display: { ...fonts.extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  title: { ...fonts.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  heading: { ...fonts.extraBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  strong: { ...fonts.bold, fontSize: 16, lineHeight: 22 },
  label: { ...fonts.bold, fontSize: 14, lineHeight: 20 },
  tag: { ...fonts.bold, fontSize: 12, lineHeight: 16 },
  input: { ...fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { ...fonts.medium, fontSize: 15, lineHeight: 22 },
  small: { ...fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { ...fonts.medium, fontSize: 12, lineHeight: 16 },
  tab: { ...fonts.medium, fontSize: 11, lineHeight: 14, letterSpacing: -0.4 },
};

export const fonts = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
};

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 35, lineHeight: 42 },
  title: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 31 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23 },
  lead: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 27 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
};
export type TextVariant = keyof typeof typography;

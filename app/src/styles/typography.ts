export const fonts = {
  regular: 'Commissioner-Regular',
  medium: 'Commissioner-Medium',
  semiBold: 'Commissioner-SemiBold',
  bold: 'Commissioner-Bold',
};

const type = (fontSize: number, lineHeight: number, fontFamily: string) => ({
  fontSize,
  lineHeight,
  fontFamily,
});

export const typography = {
  figure: type(36, 44, fonts.bold),
  title: type(28, 34, fonts.bold),
  sheetTitle: type(24, 30, fonts.bold),
  section: type(20, 26, fonts.bold),
  barTitle: type(18, 24, fonts.semiBold),
  label: type(16, 22, fonts.bold),
  value: type(16, 22, fonts.semiBold),
  rowTitle: type(16, 22, fonts.medium),
  strong: type(14, 20, fonts.bold),
  emphasis: type(14, 20, fonts.medium),
  body: type(14, 20, fonts.regular),
  caption: type(12, 16, fonts.regular),
  chip: type(11, 14, fonts.medium),
};

export type TextVariant = keyof typeof typography;

/** Large text grows no further than this, as headings are large already. */
export const LARGEST_TEXT_SIZE = 44;

/** A chart's labels grow at most this many times, to leave room for the chart. */
export const AXIS_TEXT_GROWTH = 1.4;

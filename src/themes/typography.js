export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

function createTextStyle(weight, fontSize, lineHeight, letterSpacing = 0) {
  // Each weight is its own family, so a numeric fontWeight would make Android fall back to Roboto.
  return {
    fontFamily: fontFamilies[weight],
    fontWeight: 'normal',
    fontSize,
    lineHeight,
    letterSpacing,
  };
}

function createFigureStyle(...textStyleArguments) {
  return { ...createTextStyle(...textStyleArguments), fontVariant: ['tabular-nums'] };
}

export const typography = {
  display: createFigureStyle('bold', 52, 60, -1.5),
  metric: createFigureStyle('bold', 30, 36, -0.6),
  value: createFigureStyle('semiBold', 18, 24),
  headline: createTextStyle('bold', 28, 34, -0.5),
  title: createTextStyle('semiBold', 20, 26, -0.2),
  heading: createTextStyle('semiBold', 16, 22),
  button: createTextStyle('semiBold', 15, 20),
  bodyStrong: createTextStyle('medium', 15, 21),
  body: createTextStyle('regular', 15, 21),
  label: createTextStyle('semiBold', 13, 18),
  caption: createTextStyle('regular', 13, 18),
  badge: createTextStyle('semiBold', 12, 16),
};

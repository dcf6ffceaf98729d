const fills = {
  sky: '#39B8FF',
  sun: '#FFCB3A',
  coral: '#FF7A69',
  mint: '#0ED89E',
  cyan: '#44DCF8',
  // White reaches only 2.2:1 on sky.
  onFill: '#0B2F47',
  scrim: 'rgba(8, 28, 42, 0.6)',
  white: '#FFFFFF',
};

export const palettes = {
  light: {
    ...fills,
    page: '#DBF6FF',
    card: '#FFFFFF',
    inset: '#E8EFF3',
    text: '#1C5B83',
    muted: '#466C86',
    link: '#086BA8',
    outline: '#5F89A5',
    danger: '#BE3524',
    tone1: '#BE3524',
    tone2: '#8A6100',
    tone3: '#067655',
    tone4: '#1462C4',
    tone5: '#626970',
  },
  dark: {
    ...fills,
    page: '#081C2A',
    card: '#102F44',
    inset: '#183C55',
    text: '#DBF6FF',
    muted: '#9DBFD4',
    link: '#6CCAFF',
    outline: '#6690AB',
    danger: '#FF9486',
    tone1: '#FF9486',
    tone2: '#FFCB3A',
    tone3: '#0ED89E',
    tone4: '#6CBBFF',
    tone5: '#B0B8BF',
  },
};

export const size = {gutter: 20, gap: 10, target: 44, button: 56, column: 520};

export const radius = {sheet: 40, card: 20, button: 15, pill: 999};

/** Rounded, but for the near-square corner that is Cidou's mark. */
export const beanCorners = (round = radius.card) => ({
  borderRadius: round,
  borderBottomLeftRadius: 4,
});

export const shadow = {boxShadow: '0 2px 8px rgba(11, 47, 71, 0.08)'};

export const typeScale = {
  display: {fontSize: 44, lineHeight: 54},
  title: {fontSize: 26, lineHeight: 34},
  heading: {fontSize: 20, lineHeight: 28},
  subheading: {fontSize: 18, lineHeight: 26},
  body: {fontSize: 16, lineHeight: 23},
  small: {fontSize: 14, lineHeight: 20},
  caption: {fontSize: 12, lineHeight: 16},
};

export const fonts = {
  regular: 'Lexend-Regular',
  bold: 'Lexend-SemiBold',
  chinese: 'NotoSansSC-Medium',
};

export const PALETTES = {
  dark: {
    background: '#071427',
    backgroundGradientStart: '#013480',
    card: '#12223B',
    navigationSurface: '#0F2140',
    divider: '#1D3251',
    text: '#EAF2FF',
    textSecondary: '#B8CFF2',
    placeholder: '#8399BC',
    primary: '#5A9CFF',
    onPrimary: '#071427',
    low: '#3DD68C',
    moderate: '#FFC857',
    high: '#FF9A62',
    severe: '#FF7B7B',
    danger: '#FF7B7B',
    violet: '#B7A3FF',
    cyan: '#69D2FF',
    shadow: '#000000',
  },
  light: {
    background: '#F5F9FF',
    backgroundGradientStart: '#CFE2FF',
    card: '#FFFFFF',
    navigationSurface: '#EAF2FF',
    divider: '#D9E7FB',
    text: '#0E1826',
    textSecondary: '#53637B',
    placeholder: '#66768E',
    primary: '#0A55C8',
    onPrimary: '#FFFFFF',
    low: '#0B7443',
    moderate: '#855A00',
    high: '#B04510',
    severe: '#C22A2A',
    danger: '#C22A2A',
    violet: '#5B3BDB',
    cyan: '#0A6A94',
    shadow: '#0E1826',
  },
};

export const FONT_FAMILIES = {
  medium: 'Urbanist_500Medium',
  semibold: 'Urbanist_600SemiBold',
  bold: 'Urbanist_700Bold',
};

export const TEXT_VARIANTS = {
  display: { fontSize: 56, lineHeight: 62, fontFamily: FONT_FAMILIES.bold },
  headline: { fontSize: 28, lineHeight: 33, fontFamily: FONT_FAMILIES.bold },
  title: { fontSize: 20, lineHeight: 26, fontFamily: FONT_FAMILIES.bold },
  lead: { fontSize: 18, lineHeight: 25, fontFamily: FONT_FAMILIES.medium },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.medium },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONT_FAMILIES.medium },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const RADII = { xs: 4, sm: 12, md: 16, lg: 24, pill: 999 };
export const GUTTER = 12;
export const MAX_CONTENT_WIDTH = 640;
export const MIN_TARGET_SIZE = 44;
export const HEADER_PILL_SIZE = 48;
export const TAB_BAR_HEIGHT = 68;
export const MOTION_DURATION_MS = 240;

/** Centres content and limits its width on tablets. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };

const lightColors = {
  background: '#F7F9FB',
  surface: '#FFFFFF',
  divider: '#E6ECF1',
  outline: '#8493A5',
  textPrimary: '#0E1726',
  textParagraph: '#3C4A5E',
  textCaption: '#5F6F83',
  brand: '#147A75',
  brandTint: '#E8F6F5',
  onBrand: '#FFFFFF',
  dayAccent: '#249C96',
  nightAccent: '#4F55C8',
  nightTint: '#ECEDFB',
  warning: '#B4500F',
  warningTint: '#FDF0E3',
  danger: '#C42B3A',
  dangerTint: '#FDECEE',
  startFill: '#147A75',
  stopFill: '#B4500F',
  dangerFill: '#C42B3A',
  onFill: '#FFFFFF',
  scrim: '#0E172699',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  background: '#0B1220',
  surface: '#162033',
  divider: '#27344A',
  outline: '#66768D',
  textPrimary: '#E6ECF3',
  textParagraph: '#C2CCD9',
  textCaption: '#94A3B8',
  brand: '#7CD4CF',
  brandTint: '#153A3D',
  onBrand: '#0B1220',
  dayAccent: '#4FB9B3',
  nightAccent: '#A3A9F7',
  nightTint: '#232B52',
  warning: '#F3B27A',
  warningTint: '#3A2616',
  danger: '#F78B8B',
  dangerTint: '#3D1820',
  startFill: '#155E5B',
  stopFill: '#7A3A12',
  dangerFill: '#A3212F',
  onFill: '#E6ECF3',
  scrim: '#02060DB8',
};

/** A colour that has a matching `${tone}Tint` background. */
export type Tone = 'brand' | 'warning' | 'danger';

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  cardShadow?: string;
  /** Falls below the view only, for the last row of a card that a list draws row by row. */
  lastRowShadow?: string;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: {
    colorScheme: 'light',
    colors: lightColors,
    cardShadow: '0 8px 24px rgba(14, 23, 38, 0.06)',
    lastRowShadow: '0 14px 18px -6px rgba(14, 23, 38, 0.06)',
  },
  dark: { colorScheme: 'dark', colors: darkColors },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { input: 12, button: 14, card: 16, dialog: 24, full: 999 } as const;
export const TOUCH_TARGET_SIZE = 48;
export const DISABLED_OPACITY = 0.45;

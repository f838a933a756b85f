import { FONT_FAMILY } from './fontFamily';

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  huge: 48,
};

export const radii = {
  small: 6,
  control: 12,
  card: 16,
  dialog: 20,
  sheet: 28,
  round: 999,
};

export const sizes = { target: 48, control: 52, roundButton: 56, column: 560 };

export const SOFT_SHADOW = '0 2px 8px rgba(15, 23, 42, 0.12)';
export const PRESSED_OPACITY = 0.7;

const font = (fontSize: number, lineHeight: number, fontFamily: string) => ({
  fontSize,
  lineHeight,
  fontFamily,
});

export const TYPE = {
  hero: font(32, 38, FONT_FAMILY.bold),
  title: font(24, 30, FONT_FAMILY.semiBold),
  heading: font(18, 24, FONT_FAMILY.semiBold),
  strong: font(16, 22, FONT_FAMILY.semiBold),
  body: font(15, 22, FONT_FAMILY.regular),
  label: font(14, 20, FONT_FAMILY.semiBold),
  secondary: font(14, 20, FONT_FAMILY.regular),
  caption: font(12, 16, FONT_FAMILY.regular),
  small: font(12, 16, FONT_FAMILY.semiBold),
  badge: {
    ...font(11, 16, FONT_FAMILY.semiBold),
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;

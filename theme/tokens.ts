// Every design value. tailwind.config.ts turns each into a class, such as `bg-linen` or `px-page`.

export const LIGHT_COLORS = {
  linen: '#F9F6F0',
  /** Cards, and text on a `stripe`, `iron` or `danger` fill. */
  surface: '#FFFFFF',
  flour: '#F0EBE1',
  seam: '#E4DDD1',
  iron: '#1B1A22',
  steel: '#625E68',
  stripe: '#27478F',
  'stripe-tint': '#E6ECF8',
  safe: '#2B6B46',
  'safe-tint': '#E5F2E9',
  warn: '#8A5A00',
  'warn-tint': '#FDF1D6',
  danger: '#B3261E',
  'danger-tint': '#FCE9E6',
  scrim: '#1B1A22',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export const DARK_COLORS: Record<ColorName, string> = {
  linen: '#141318',
  surface: '#211F27',
  flour: '#2E2C35',
  seam: '#3B3843',
  iron: '#F4F1EA',
  steel: '#B1ACB8',
  stripe: '#A3BAF2',
  'stripe-tint': '#232D49',
  safe: '#84D1A2',
  'safe-tint': '#1B3326',
  warn: '#EFC269',
  'warn-tint': '#3B2E12',
  danger: '#FF9F95',
  'danger-tint': '#45201D',
  scrim: '#000000',
};

/** PostScript names, which are also the file names in assets/fonts. */
export const FONTS = {
  display: 'Fraunces-Bold',
  regular: 'PlusJakartaSans-Regular',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
};

export const TYPE_SCALE = {
  micro: { size: 12, lineHeight: 16 },
  caption: { size: 13, lineHeight: 18 },
  body: { size: 15, lineHeight: 21 },
  lead: { size: 17, lineHeight: 23 },
  heading: { size: 19, lineHeight: 25 },
  title: { size: 28, lineHeight: 35 },
  figure: { size: 44, lineHeight: 54 },
  reading: { size: 60, lineHeight: 72 },
};

export const RADII = { card: 20, input: 14, sheet: 28 };

export const SIZES = {
  page: 20,
  /** The minimum touch target. */
  target: 48,
  /** The width to which content is limited on a tablet. */
  column: 680,
  'tab-bar': 64,
  'tab-bar-margin': 12,
};

export const ICON_SIZES = { small: 14, inline: 16, medium: 20, large: 24, hero: 32 };

export const SHADOWS = {
  floating: { boxShadow: '0 4px 20px rgba(27, 26, 34, 0.12)' },
};

/** The single source of the design tokens. The Tailwind theme is generated from it. */

const LIGHT_PALETTE = {
  background: '#F4F6F7',
  surface: '#FFFFFF',
  surfaceMuted: '#EAEEF0',
  /** The selected segment on a `surfaceMuted` track. */
  surfaceSelected: '#FFFFFF',
  textPrimary: '#172026',
  textSecondary: '#59646E',
  border: '#DDE2E6',
  accent: '#056B7B',
  onAccent: '#FFFFFF',
  accentContainer: '#E0F0F2',
  success: '#0B7534',
  successContainer: '#E3F3E8',
  warning: '#995200',
  warningContainer: '#FFF1D6',
  danger: '#C4202B',
  dangerContainer: '#FDEBEC',
};

export type ColorRole = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorRole, string>;
export type ColorScheme = 'light' | 'dark';

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    background: '#111518',
    surface: '#1C2227',
    surfaceMuted: '#272F35',
    surfaceSelected: '#111518',
    textPrimary: '#EFF2F4',
    textSecondary: '#A9B3BC',
    border: '#333B42',
    accent: '#35C0D4',
    onAccent: '#06222A',
    accentContainer: '#14343A',
    success: '#45D08F',
    successContainer: '#15301F',
    warning: '#F3C14F',
    warningContainer: '#362B10',
    danger: '#FF7168',
    dangerContainer: '#3A1A19',
  },
};

/** The foreground and background roles of badges and banners. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
} satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONES;

/** The same in both schemes. The three price tiers also differ in luminance. */
export const PIN_COLORS = {
  low: { fill: '#0B7A3B', text: '#FFFFFF' },
  middle: { fill: '#FFC247', text: '#2A1C00' },
  high: { fill: '#F26D64', text: '#2B0A08' },
  inactive: { fill: '#C9CFD4', text: '#39424A' },
};

/** One family per weight: Android ignores `fontWeight` on a font loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** In points. */
export const TEXT_SIZES = {
  title: { fontSize: 30, lineHeight: 36 },
  heading: { fontSize: 22, lineHeight: 28 },
  price: { fontSize: 19, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
};

/** For tab labels and text inside fixed shapes, which do not follow the system's text size. */
export const MICRO_FONT_SIZE = 11;

export const SPACING_UNIT = 4;

export const RADII = { small: 8, button: 12, card: 16, sheet: 24, full: 9999 };

export const MIN_TOUCH_SIZE = 44;

/** Only for what floats over the map or a list. */
export const FLOATING_SHADOW = { boxShadow: '0 3px 14px rgba(8, 20, 26, 0.16)' };

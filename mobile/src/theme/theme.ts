const lightColors = {
  ground: '#EDF3EA',
  card: '#FAFAFA',
  field: '#F3F6F1',
  fieldEdge: '#7A847B',
  divider: '#DDE4DA',
  text: '#2C2C2C',
  textSecondary: '#565E57',
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  accent: '#1B5E20',
  accentTint: '#DCEEDA',
  boost: '#FF9800',
  onBoost: '#2C2C2C',
  warning: '#9A4300',
  warningTint: '#FFF3E0',
  danger: '#C62828',
  dangerTint: '#FFEBEE',
  scrim: 'rgba(14, 22, 16, 0.62)',
  onScrim: '#FFFFFF',
  photoGround: '#0B0F0C',
  transparent: 'transparent',
};

export type ColorRole = keyof typeof lightColors;

const darkColors: Record<ColorRole, string> = {
  ...lightColors,
  ground: '#121A14',
  card: '#1E2820',
  field: '#161F18',
  fieldEdge: '#7F8D81',
  divider: '#2F3C32',
  text: '#ECF1EA',
  textSecondary: '#AFBBB0',
  primary: '#81C784',
  onPrimary: '#0C2410',
  accent: '#A5D6A7',
  accentTint: '#263F2A',
  warning: '#FFCC80',
  warningTint: '#3A2A12',
  danger: '#FF9E96',
  dangerTint: '#40201F',
};

export const lightTheme = {
  colors: lightColors,
  space: { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 },
  radius: { field: 12, card: 16, pill: 28 },
  size: { touchTarget: 48, maxContentWidth: 560 },
  shadows: {
    raised: '3px 4px 10px rgba(96, 122, 94, 0.18), -3px -3px 8px rgba(255, 255, 255, 0.8)',
    sunken: 'inset 2px 2px 5px rgba(96, 122, 94, 0.18)',
    glow: '0px 4px 10px rgba(46, 125, 50, 0.3)',
    floating: '0px 6px 18px rgba(60, 88, 60, 0.22)',
  },
  typography: {
    display: { fontFamily: 'Figtree_700Bold', fontSize: 36, lineHeight: 44 },
    title: { fontFamily: 'Figtree_700Bold', fontSize: 26, lineHeight: 32 },
    heading: { fontFamily: 'Figtree_700Bold', fontSize: 19, lineHeight: 24 },
    bodyStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 16, lineHeight: 22 },
    body: { fontFamily: 'Figtree_400Regular', fontSize: 16, lineHeight: 22 },
    label: { fontFamily: 'Figtree_600SemiBold', fontSize: 14, lineHeight: 19 },
    small: { fontFamily: 'Figtree_400Regular', fontSize: 14, lineHeight: 19 },
    captionStrong: { fontFamily: 'Figtree_600SemiBold', fontSize: 12, lineHeight: 16 },
    caption: { fontFamily: 'Figtree_400Regular', fontSize: 12, lineHeight: 16 },
  },
};

export type Theme = typeof lightTheme;
export type Space = keyof Theme['space'];
export type TextVariant = keyof Theme['typography'];

export const darkTheme: Theme = {
  ...lightTheme,
  colors: darkColors,
  shadows: {
    raised: '2px 3px 8px rgba(0, 0, 0, 0.35)',
    sunken: 'inset 2px 2px 5px rgba(0, 0, 0, 0.4)',
    glow: '0px 4px 10px rgba(129, 199, 132, 0.16)',
    floating: '0px 6px 18px rgba(0, 0, 0, 0.5)',
  },
};

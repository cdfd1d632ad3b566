export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { xs: 6, sm: 10, md: 14, lg: 18, bubble: 22, xl: 24, sheet: 28, pill: 999 };
export const SIZES = { touchTarget: 44, contentWidth: 760, sheetWidth: 560, formWidth: 440, tabBarHeight: 72 };
export const TEXT_SCALES = [0.8, 0.9, 1, 1.15, 1.3, 1.5];
export const THEME_MODES = ['dark', 'light', 'system'];

export const TEXT_VARIANTS = {
  hero: { fontSize: 36, fontWeight: '900', letterSpacing: -0.5 },
  code: { fontSize: 28, fontWeight: '800', letterSpacing: 10 },
  tabTitle: { fontSize: 26, fontWeight: '900' },
  figure: { fontSize: 24, fontWeight: '800' },
  screenTitle: { fontSize: 22, fontWeight: '800' },
  sheetTitle: { fontSize: 20, fontWeight: '800' },
  heading: { fontSize: 18, fontWeight: '800' },
  cardTitle: { fontSize: 16, fontWeight: '700' },
  button: { fontSize: 15, fontWeight: '700' },
  rowTitle: { fontSize: 15, fontWeight: '600' },
  message: { fontSize: 15, fontWeight: '400' },
  body: { fontSize: 14, fontWeight: '400' },
  bodyStrong: { fontSize: 14, fontWeight: '600' },
  chip: { fontSize: 13, fontWeight: '600' },
  secondary: { fontSize: 13, fontWeight: '400' },
  metadata: { fontSize: 12, fontWeight: '400' },
  label: { fontSize: 11, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
  badge: { fontSize: 10, fontWeight: '700' },
};

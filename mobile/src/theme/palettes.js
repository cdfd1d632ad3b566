/** Appends an alpha channel to a #RRGGBB color. */
export function applyOpacity(color, opacity) {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

// Fills that carry white text, and other colors that are the same in both palettes.
const SHARED_COLORS = {
  transparent: 'transparent',
  accentFill: '#7C3AED',
  dangerFill: '#DC2626',
  badgeFill: '#C0392B',
  onFill: '#FFFFFF',
  outline: '#64748B',
  backdrop: '#000000',
  actionGradient: ['#7C3AED', '#2563EB'],
  ownMessageGradient: ['#2563EB', '#4F46E5'],
  lampGlow: '#FDE68A',
  smallShadow: '0 2px 8px #7C3AED40',
  mediumShadow: '0 4px 16px #7C3AED4D',
  largeShadow: '0 8px 24px #3B82F659',
  floatingShadow: '0 8px 20px #00000040',
  toasts: {
    success: { fill: '#166534', border: '#22C55E', icon: '#4ADE80' },
    error: { fill: '#7F1D1D', border: '#EF4444', icon: '#F87171' },
    information: { fill: '#1E3A5F', border: '#3B82F6', icon: '#60A5FA' },
  },
  /** For dots, bars, rings and pins, always beside a name or an initial. Their contrast is too low for text. */
  members: {
    purple: '#9958C8',
    orange: '#D1791B',
    blue: '#107CEC',
    green: '#08A354',
    pink: '#F0129D',
    teal: '#207F91',
    red: '#E71317',
    olive: '#7A7532',
  },
};

export const PALETTES = {
  dark: {
    ...SHARED_COLORS,
    mode: 'dark',
    page: '#0F172A',
    pageGradient: ['#0F172A', '#1E1040', '#0F172A'],
    recessed: '#0B0F1A',
    card: '#1E293B',
    raised: '#111827',
    tabBar: '#0B0F1AF7',
    divider: '#FFFFFF14',
    border: '#FFFFFF1F',
    accentBorder: '#7C3AED4D',
    accentTint: '#7C3AED33',
    text: '#FFFFFF',
    secondary: '#E2E8F0',
    muted: '#94A3B8',
    accent: '#A78BFA',
    blue: '#60A5FA',
    error: '#F87171',
    success: '#10B981',
    warning: '#F59E0B',
    information: '#38BDF8',
  },
  light: {
    ...SHARED_COLORS,
    mode: 'light',
    page: '#F8FAFC',
    pageGradient: ['#F8FAFC', '#F1F5F9', '#F8FAFC'],
    recessed: '#F1F5F9',
    card: '#FFFFFF',
    raised: '#FFFFFF',
    tabBar: '#F8FAFCF7',
    divider: '#0F172A14',
    border: '#0F172A1F',
    accentBorder: '#7C3AED33',
    accentTint: '#7C3AED1F',
    text: '#0F172A',
    secondary: '#1E293B',
    muted: '#475569',
    accent: '#6D28D9',
    blue: '#2563EB',
    error: '#B91C1C',
    success: '#047857',
    warning: '#B45309',
    information: '#0369A1',
  },
};

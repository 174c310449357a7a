export const colors = {
  // `brand` fails text contrast: use `primary` under white text and `accent` for orange text.
  brand: '#FD501E',
  primary: '#D63A0A',
  accent: '#C2330A',
  tint: '#FFF3ED',
  canvas: '#F6F7F9',
  fill: '#EEF1F5',
  surface: '#FFFFFF',
  night: '#001233',
  navy: '#002A5C',
  plum: '#5B3358',
  ink: '#0F1B33',
  body: '#475569',
  muted: '#5F6B80',
  edge: '#848FA1',
  divider: '#E4E8EE',
  track: '#D3DAE4',
  onDark: '#FFFFFF',
  onDarkMuted: '#C5D0E3',
  onDarkFill: 'rgba(255, 255, 255, 0.12)',
  onDarkEdge: 'rgba(255, 255, 255, 0.35)',
  success: '#15753A',
  mint: '#4ADE9B',
  warning: '#92400E',
  danger: '#B91C1C',
  info: '#1D4ED8',
  violet: '#6D28D9',
  teal: '#0F766E',
  gold: '#FFD166',
};

/** Foreground and background pairs, each with a contrast ratio of at least 4.5. */
export const tones = {
  primary: { color: colors.onDark, backgroundColor: colors.primary },
  accent: { color: colors.accent, backgroundColor: colors.tint },
  surface: { color: colors.accent, backgroundColor: colors.surface },
  neutral: { color: colors.body, backgroundColor: colors.fill },
  disabled: { color: colors.muted, backgroundColor: colors.fill },
  slate: { color: colors.onDark, backgroundColor: colors.body },
  success: { color: colors.success, backgroundColor: '#E6F6EC' },
  warning: { color: colors.warning, backgroundColor: '#FEF3C7' },
  danger: { color: colors.danger, backgroundColor: '#FDECEC' },
  destructive: { color: colors.onDark, backgroundColor: colors.danger },
  info: { color: colors.info, backgroundColor: '#E8F0FE' },
  violet: { color: colors.violet, backgroundColor: '#F1EAFE' },
  premium: { color: colors.gold, backgroundColor: colors.night },
  premiumOnDark: { color: colors.gold, backgroundColor: colors.onDarkFill },
  onDark: { color: colors.onDark, backgroundColor: colors.onDarkFill },
};

const DIAGONAL = { start: { x: 0.2, y: 0 }, end: { x: 0.8, y: 1.4 } };

export const gradients = {
  dusk: {
    colors: [colors.night, colors.navy, colors.plum, colors.accent],
    locations: [0, 0.58, 0.82, 1],
    ...DIAGONAL,
  },
  sunset: {
    colors: [colors.night, colors.navy, colors.plum, colors.primary],
    locations: [0, 0.4, 0.68, 0.92],
  },
  night: { colors: [colors.night, colors.navy], ...DIAGONAL },
  orange: { colors: [colors.primary, colors.accent], ...DIAGONAL },
  cream: { colors: [colors.tint, colors.surface] },
};

export const shadows = {
  card: { boxShadow: '0 4px 16px rgba(0, 18, 51, 0.06)' },
  button: { boxShadow: '0 6px 14px rgba(253, 80, 30, 0.24)' },
};

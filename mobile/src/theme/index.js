// Every colour, size and typeface of the app. LOOK.md says how they are used.

export const COLORS = {
  primary: '#2563EB',
  page: '#F8FAFC',
  surface: '#FFFFFF',
  pressed: '#E2E8F0',
  border: '#E2E8F0',
  fieldBorder: '#64748B',
  text: '#0F172A',
  textSoft: '#475569',
  textFaint: '#64748B',
  onStrong: '#FFFFFF',
  match: '#FEF08A',
  clear: 'transparent',
  scrim: 'rgba(15, 23, 42, 0.45)',
};

/** `strong` carries white icons and text, `wash` is a pale ground, and `ink` is text on it. */
export const ACCENTS = {
  blue: { strong: '#2563EB', wash: '#EFF6FF', ink: '#1E40AF' },
  violet: { strong: '#7C3AED', wash: '#F5F3FF', ink: '#5B21B6' },
  indigo: { strong: '#4F46E5', wash: '#EEF2FF', ink: '#3730A3' },
  teal: { strong: '#0F766E', wash: '#F0FDFA', ink: '#115E59' },
  amber: { strong: '#B45309', wash: '#FFFBEB', ink: '#92400E' },
  green: { strong: '#15803D', wash: '#F0FDF4', ink: '#166534' },
  sky: { strong: '#0369A1', wash: '#F0F9FF', ink: '#075985' },
  slate: { strong: '#475569', wash: '#F1F5F9', ink: '#1E293B' },
  red: { strong: '#B91C1C', wash: '#FEF2F2', ink: '#991B1B' },
};

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPE = {
  figure: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 25 },
  strong: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 25 },
  detail: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, color: COLORS.textSoft },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: COLORS.textSoft,
  },
};

// Larger text in what is always in view would leave too little room for the content.
export const MAX_BAR_TEXT_SCALE = 1.4;

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 };
export const RADIUS = { small: 8, control: 12, card: 16, round: 999 };

export const SIZES = {
  touch: 48,
  icon: 22,
  readableWidth: 820,
  sheetWidth: 560,
  drawerWidth: 264,
  // The drawer stays open from this width on.
  wideWindow: 1000,
};

export const OPACITY = { pressed: 0.7, disabled: 0.45 };

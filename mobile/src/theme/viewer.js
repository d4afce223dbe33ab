/** The ground that the pages lie on. */
export const DESK = '#E2E8F0';
export const DIVIDER = '#CBD5E1';
export const PAPER = '#FFFFFF';
export const PAPER_EDGE = '#CBD5E1';

/** A note stores the name of its colour. `wash` lies over words, and `ink` stands on `solid`. */
export const NOTE_COLORS = {
  yellow: { solid: '#FDE047', wash: 'rgba(253, 214, 0, 0.34)', ink: '#713F12' },
  green: { solid: '#86EFAC', wash: 'rgba(34, 197, 94, 0.26)', ink: '#14532D' },
  blue: { solid: '#93C5FD', wash: 'rgba(14, 140, 250, 0.24)', ink: '#1E3A8A' },
  pink: { solid: '#F9A8D4', wash: 'rgba(244, 63, 160, 0.24)', ink: '#831843' },
};

export const DEFAULT_NOTE_COLOR = 'yellow';

/** Other programs may send a colour that this app does not have. */
export const noteColor = (name) =>
  NOTE_COLORS[Object.keys(NOTE_COLORS).includes(name) ? name : DEFAULT_NOTE_COLOR];

export const NOTE_ICONS = {
  highlight: 'brush-outline',
  annotation: 'chatbubble-ellipses-outline',
  margin: 'reader-outline',
};

/** A line that a search has found. Its edge tells it from a highlight. */
export const MATCH = { wash: 'rgba(249, 115, 22, 0.2)', edge: '#C2410C' };

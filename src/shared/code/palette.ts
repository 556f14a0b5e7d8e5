/** Text colors. The code surface is dark in both themes, so one set serves both. */
export const codeColors = {
  muted: '#a3b1c6',
  red: '#ffa198',
  orange: '#ffb77a',
  yellow: '#f2d478',
  green: '#8ae6a2',
  cyan: '#7fe0e6',
  blue: '#8fc7ff',
  purple: '#d7b4ff',
};

/** Backgrounds of a whole line. Each has 4.5:1 contrast with every color in `codeColors`. */
export const lineTints = {
  added: '#0e2a22',
  deleted: '#321622',
  error: '#3d1822',
  warning: '#2f2713',
  selected: '#16305a',
  header: '#151f35',
};

export type LineTint = keyof typeof lineTints;

/** Styles for a part of a line, to pass to `applySpanStyle`. */
export const spanHighlights = {
  added: { backgroundColor: '#124a2e' },
  deleted: { backgroundColor: '#752332' },
  match: { backgroundColor: '#52400c' },
  currentMatch: { backgroundColor: '#f2d478', color: '#0a1020' },
};

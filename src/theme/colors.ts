export const LIGHT_COLORS = {
  primary: '#12569B',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DCE9F7',
  summaryCard: '#12569B',
  onSummaryCard: '#FFFFFF',
  background: '#FFFFFF',
  card: '#F3F8FD',
  dialog: '#FFFFFF',
  divider: '#D3E0EE',
  inputOutline: '#7C8FA3',
  text: '#14212E',
  secondaryText: '#526273',
  backdrop: 'rgba(14, 21, 29, 0.55)',
  open: '#526273',
  openContainer: '#E6EBF0',
  found: '#17693A',
  foundContainer: '#DDF3E4',
  error: '#B3261E',
  errorContainer: '#FCE4E1',
  notApplicable: '#5B4A9E',
  notApplicableContainer: '#EAE5F8',
  warning: '#8A5200',
  warningContainer: '#FFF0D4',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  primary: '#8DBEF2',
  onPrimary: '#07294B',
  primaryContainer: '#1B3A5A',
  summaryCard: '#1B3A5A',
  onSummaryCard: '#FFFFFF',
  background: '#0E151D',
  card: '#17222E',
  dialog: '#17222E',
  divider: '#2A3A4B',
  inputOutline: '#66798D',
  text: '#E8EEF5',
  secondaryText: '#9FB0C2',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  open: '#B4C1CF',
  openContainer: '#263341',
  found: '#7FD9A0',
  foundContainer: '#143523',
  error: '#FFB0A6',
  errorContainer: '#47201C',
  notApplicable: '#C9BCF7',
  notApplicableContainer: '#2D2650',
  warning: '#F5C56B',
  warningContainer: '#3D2E0E',
};

/** A text colour that has a matching `<tone>Container` background. */
export type Tone = 'primary' | 'open' | 'found' | 'error' | 'notApplicable' | 'warning';

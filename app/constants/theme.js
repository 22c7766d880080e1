import { DarkTheme } from '@react-navigation/native';

export const colors = {
  page: '#000000',
  sheet: '#111111',
  tabBar: '#181818',
  card: '#1A1A1A',
  line: '#333333',
  teal: '#0B2633',
  navy: '#04223A',
  text: '#FFFFFF',
  muted: '#AAAAAA',
  danger: '#FF6B6B',
  good: '#6FD675',
  amber: '#FFC107',
  onAmber: '#000000',
  backdrop: '#000000CC',
};

export const statusColors = {
  scheduled: '#BDBDBD',
  assigned: '#82B1FF',
  on_the_way: colors.amber,
  waiting_at_pickup: '#D9A5FF',
  in_progress: '#4DD9E8',
  completed: colors.good,
  cancelled: colors.danger,
};

/** A faint wash of a colour, to go behind text of that colour. */
export const tint = (color) => `${color}1F`;

export const radius = { control: 10, card: 16, pill: 20, sheet: 30 };

export const space = { tight: 4, small: 8, medium: 12, page: 16, large: 20 };

export const size = { touch: 48, nextStatus: 64, dialog: 440, column: 720, wideScreen: 1000 };

export const type = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  time: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
};

// Not built on MD3DarkTheme, whose import would put all of Paper in the bundle.
export const paperTheme = {
  dark: true,
  colors: {
    primary: colors.amber,
    onPrimary: colors.onAmber,
    primaryContainer: colors.amber,
    onPrimaryContainer: colors.onAmber,
    background: colors.page,
    surface: colors.sheet,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.line,
    outlineVariant: colors.line,
    error: colors.danger,
  },
};

export const navigationTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.amber,
    background: colors.page,
    card: colors.tabBar,
    text: colors.text,
    border: colors.tabBar,
    notification: colors.danger,
  },
};

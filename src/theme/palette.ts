import { useColorScheme } from 'react-native';

export type Tone = 'blue' | 'green' | 'orange' | 'red' | 'grey';

interface ToneColours {
  /** Stripes and marks. */
  mark: string;
  tint: string;
  /** Text, at 4.5:1 or better on the tint, the card and the page. */
  ink: string;
}

export interface Palette extends Record<Tone, ToneColours> {
  isDark: boolean;
  primary: string;
  danger: string;
  /** Text on `primary` and `danger`. */
  onFill: string;
  page: string;
  card: string;
  text: string;
  muted: string;
  border: string;
  /** The edge of a control, at 3:1 or better. */
  outline: string;
}

/** Surfaces that look the same in light and dark. */
export const FIXED = {
  navy: '#1E3A8A',
  navyDisc: '#2B4BA8',
  alarm: '#B91C1C',
  white: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.6)',
};

export const MAP_COLOURS = {
  fence: '#3B82F6',
  trouble: '#DC2626',
  inside: '#059669',
  outside: '#EA580C',
  stale: '#64748B',
};

const LIGHT: Palette = {
  isDark: false,
  primary: '#2563EB',
  danger: '#DC2626',
  onFill: '#FFFFFF',
  page: '#F8FAFC',
  card: '#FFFFFF',
  text: '#0F172A',
  muted: '#5B6B82',
  border: '#E2E8F0',
  outline: '#8492A6',
  blue: { mark: '#3B82F6', tint: '#DBEAFE', ink: '#1D4ED8' },
  green: { mark: '#10B981', tint: '#D1FAE5', ink: '#046C4E' },
  orange: { mark: '#F97316', tint: '#FED7AA', ink: '#8A2E0E' },
  red: { mark: '#DC2626', tint: '#FEE2E2', ink: '#B91C1C' },
  grey: { mark: '#94A3B8', tint: '#E9EEF5', ink: '#475569' },
};

const DARK: Palette = {
  isDark: true,
  primary: '#60A5FA',
  danger: '#F87171',
  onFill: '#0F172A',
  page: '#0F172A',
  card: '#1E293B',
  text: '#F8FAFC',
  muted: '#94A3B8',
  border: '#334155',
  outline: '#6B7C95',
  blue: { mark: '#60A5FA', tint: '#1B3563', ink: '#A5CDFE' },
  green: { mark: '#34D399', tint: '#0B4536', ink: '#6EE7B7' },
  orange: { mark: '#FB923C', tint: '#552A10', ink: '#FDBA74' },
  red: { mark: '#F87171', tint: '#561D22', ink: '#FCA5A5' },
  grey: { mark: '#64748B', tint: '#2C3A50', ink: '#CBD5E1' },
};

export const usePalette = () => (useColorScheme() === 'dark' ? DARK : LIGHT);

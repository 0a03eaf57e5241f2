export type ColorScheme = 'light' | 'dark';

export type StatusTone = 'neutral' | 'warning' | 'danger' | 'success';

interface StatusColors {
  text: string;
  fill: string;
  border: string;
}

export interface Palette {
  background: string;
  primary: string;
  onPrimary: string;
  surface: string;
  surfaceMuted: string;
  sheet: string;
  border: string;
  /** Chart bars, sheet handles and other graphics that carry no text. */
  graphicMuted: string;
  text: string;
  textSecondary: string;
  accent: string;
  accentMuted: string;
  error: string;
  destructive: string;
  onDestructive: string;
  segmentTrack: string;
  scrim: string;
  status: Record<StatusTone, StatusColors>;
}

export const PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: '#FFFFFF',
    primary: '#000000',
    onPrimary: '#FFFFFF',
    surface: '#FFFFFF',
    surfaceMuted: '#F8FAFC',
    sheet: '#FFFFFF',
    border: '#E2E8F0',
    graphicMuted: '#CBD5E1',
    text: '#0F172A',
    textSecondary: '#64748B',
    accent: '#1152D4',
    accentMuted: '#D3DFF6',
    error: '#DC2626',
    destructive: '#DC2626',
    onDestructive: '#FFFFFF',
    segmentTrack: '#EEEEEE',
    scrim: '#00000080',
    status: {
      neutral: { text: '#475569', fill: '#F1F5F9', border: '#E2E8F0' },
      warning: { text: '#B45309', fill: '#FEF3C7', border: '#FDE68A' },
      danger: { text: '#991B1B', fill: '#FEE2E2', border: '#FECACA' },
      success: { text: '#047857', fill: '#D1FAE5', border: '#A7F3D0' },
    },
  },
  dark: {
    background: '#000000',
    primary: '#FFFFFF',
    onPrimary: '#000000',
    surface: '#1E293B',
    surfaceMuted: '#0F172A',
    sheet: '#0F172A',
    border: '#334155',
    graphicMuted: '#475569',
    text: '#F8FAFC',
    textSecondary: '#94A3B8',
    accent: '#5EB1FF',
    accentMuted: '#1C304C',
    error: '#F87171',
    destructive: '#DC2626',
    onDestructive: '#FFFFFF',
    segmentTrack: '#161616',
    scrim: '#000000A6',
    status: {
      neutral: { text: '#CBD5E1', fill: '#1E293B', border: '#334155' },
      warning: { text: '#FDE68A', fill: '#78350F', border: '#B45309' },
      danger: { text: '#FCA5A5', fill: '#7F1D1D', border: '#991B1B' },
      success: { text: '#6EE7B7', fill: '#064E3B', border: '#047857' },
    },
  },
};

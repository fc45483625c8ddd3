export type ToneName = 'accent' | 'help' | 'danger' | 'neutral' | MoodToneName;
type MoodToneName = 'violet' | 'blue' | 'teal' | 'green' | 'gold';

/** A foreground with a contrast of at least 4.5 on its tint and on a card. */
interface Tone {
  foreground: string;
  tint: string;
}

export interface Palette {
  background: string;
  card: string;
  sunken: string;
  hairline: string;
  text: string;
  secondaryText: string;
  outline: string;
  accent: string;
  onAccent: string;
  cardShadow: string | undefined;
  barShadow: string | undefined;
  tones: Record<ToneName, Tone>;
}

export const LIGHT_PALETTE: Palette = {
  background: '#F7F7FB',
  card: '#FFFFFF',
  sunken: '#F0F0F6',
  hairline: '#E6E7F0',
  text: '#1A1B26',
  secondaryText: '#5F6272',
  outline: '#8B8EA0',
  accent: '#4C5FCB',
  onAccent: '#FFFFFF',
  cardShadow: '0 4px 12px rgba(26, 27, 38, 0.06)',
  barShadow: '0 -2px 12px rgba(26, 27, 38, 0.06)',
  tones: {
    accent: { foreground: '#4C5FCB', tint: '#EEF0FE' },
    help: { foreground: '#B3264F', tint: '#FDECF1' },
    danger: { foreground: '#C62828', tint: '#FDECF1' },
    neutral: { foreground: '#5F6272', tint: '#F0F0F6' },
    violet: { foreground: '#5B4FB5', tint: '#E9E6FA' },
    blue: { foreground: '#2C66A8', tint: '#DFECFA' },
    teal: { foreground: '#13716F', tint: '#D9F2F0' },
    green: { foreground: '#2F7332', tint: '#E0F3DC' },
    gold: { foreground: '#8A5A00', tint: '#FDEFC8' },
  },
};

export const DARK_PALETTE: Palette = {
  background: '#121218',
  card: '#1E1F2B',
  sunken: '#2A2B3A',
  hairline: '#323445',
  text: '#F5F5F8',
  secondaryText: '#AEB0C0',
  outline: '#75788C',
  accent: '#A9B6FF',
  onAccent: '#14152B',
  cardShadow: undefined,
  barShadow: undefined,
  tones: {
    accent: { foreground: '#A9B6FF', tint: '#2A2D4A' },
    help: { foreground: '#FF9DB9', tint: '#3D2029' },
    danger: { foreground: '#FF9A92', tint: '#3D2029' },
    neutral: { foreground: '#AEB0C0', tint: '#2A2B3A' },
    violet: { foreground: '#C3B9FF', tint: '#332E57' },
    blue: { foreground: '#9CC7F7', tint: '#21364F' },
    teal: { foreground: '#7FDAD4', tint: '#173D3E' },
    green: { foreground: '#A3DE9B', tint: '#243D26' },
    gold: { foreground: '#F6CF72', tint: '#453714' },
  },
};

/** Colours that are the same in both themes. */
export const FIXED_COLORS = {
  brand: '#667EEA',
  gradientStart: '#5568D3',
  gradientEnd: '#764BA2',
  onGradient: '#FFFFFF',
  scrim: 'rgba(10, 10, 18, 0.6)',
  fabShadow: '0 6px 16px rgba(85, 104, 211, 0.4)',
} as const;

export const colors = {
  background: '#030814',
  backgroundGlow: '#12305E',
  surface: '#0F172A',
  raisedSurface: '#1A2438',
  tabBar: '#050A18',
  sheet: '#0A1224',
  border: 'rgba(255, 255, 255, 0.1)',
  strongBorder: 'rgba(255, 255, 255, 0.38)',
  skeleton: 'rgba(255, 255, 255, 0.16)',
  pressedOverlay: 'rgba(255, 255, 255, 0.06)',
  backdrop: 'rgba(3, 8, 20, 0.72)',
  text: '#F1F5F9',
  secondaryText: '#9AA7BD',
  primary: '#1E9BFF',
  icon: '#7CC4FF',
  glow: '#00EAFF',
  danger: '#FB7185',
  warning: '#FBBF24',
  success: '#34D399',
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** The foreground, fill and border of a tinted element such as a chip, banner or icon tile. */
export const tones = {
  info: { color: 'icon', fill: 'rgba(30, 155, 255, 0.14)', border: 'rgba(30, 155, 255, 0.36)' },
  success: {
    color: 'success',
    fill: 'rgba(52, 211, 153, 0.12)',
    border: 'rgba(52, 211, 153, 0.34)',
  },
  warning: {
    color: 'warning',
    fill: 'rgba(251, 191, 36, 0.1)',
    border: 'rgba(251, 191, 36, 0.32)',
  },
  danger: {
    color: 'danger',
    fill: 'rgba(251, 113, 133, 0.12)',
    border: 'rgba(251, 113, 133, 0.36)',
  },
} as const;

export type Tone = keyof typeof tones;

export const gradients = {
  primaryButton: ['#1D6FE8', '#1E40AF', '#0E1F4D'],
  highlightBorder: [colors.glow, colors.primary, '#1E3A8A'],
  progress: [colors.primary, colors.glow],
  scrollEdge: ['rgba(3, 8, 20, 0)', colors.background],
  badge: ['#2563EB', '#7C3AED'],
} as const;

export const ACCENT_PRESETS = {
  Blue: '#2563EB',
  Violet: '#7C3AED',
  Pink: '#DB2777',
  Red: '#BE123C',
  Orange: '#F97316',
  Yellow: '#FACC15',
  Green: '#047857',
  Teal: '#0E7490',
} as const;

export const DEFAULT_ACCENT_HEX: string = ACCENT_PRESETS.Blue;

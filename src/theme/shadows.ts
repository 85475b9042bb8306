export const boxShadows = {
  primaryButton: '0 4px 20px rgba(30, 155, 255, 0.35)',
  slide: '0 8px 32px rgba(30, 155, 255, 0.25)',
  highlight: '0 0 14px rgba(30, 155, 255, 0.35)',
  overlay: '0 12px 32px rgba(0, 0, 0, 0.55)',
} as const;

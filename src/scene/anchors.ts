/** The flexbox `justify-content` value of each text anchor, on screen and in print. */
export const JUSTIFY_CONTENT = { top: 'flex-start', middle: 'center', bottom: 'flex-end' } as const;

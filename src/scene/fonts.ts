export type FontFamily = 'Arimo' | 'Gelasio' | 'Tinos';

interface FontFace {
  family: FontFamily;
  isBold: boolean;
  isItalic: boolean;
}

/** The slide fonts, by the `fontFamily` name under which the app loads each file. */
export const FONT_FACES = {
  Arimo_400Regular: { family: 'Arimo', isBold: false, isItalic: false },
  Arimo_700Bold: { family: 'Arimo', isBold: true, isItalic: false },
  Gelasio_400Regular: { family: 'Gelasio', isBold: false, isItalic: false },
  Gelasio_400Regular_Italic: { family: 'Gelasio', isBold: false, isItalic: true },
  Gelasio_700Bold: { family: 'Gelasio', isBold: true, isItalic: false },
  Tinos_400Regular: { family: 'Tinos', isBold: false, isItalic: false },
  Tinos_400Regular_Italic: { family: 'Tinos', isBold: false, isItalic: true },
  Tinos_700Bold: { family: 'Tinos', isBold: true, isItalic: false },
} satisfies Record<string, FontFace>;

export type FontName = keyof typeof FONT_FACES;

export type FontRole = 'sans' | 'sansBold' | 'serif' | 'serifItalic' | 'serifBold';

interface FontRequirements {
  requiresTinos: boolean;
  usesSystemFont: boolean;
}

export function selectFont(
  role: FontRole,
  { requiresTinos, usesSystemFont }: FontRequirements
): FontName {
  const serifFamily = requiresTinos ? 'Tinos' : 'Gelasio';
  switch (role) {
    case 'sans':
      return 'Arimo_400Regular';
    case 'sansBold':
      return 'Arimo_700Bold';
    case 'serif':
      return `${serifFamily}_400Regular`;
    case 'serifItalic':
      // The scripts that system fonts draw have no italic, and a synthetic slant distorts them.
      return usesSystemFont ? `${serifFamily}_400Regular` : `${serifFamily}_400Regular_Italic`;
    case 'serifBold':
      return `${serifFamily}_700Bold`;
  }
}

import type { LanguageCode } from '@/deck/languages';

/** A writing system, or a part of one, that needs other treatment than unaccented Latin. */
interface Script {
  pattern: RegExp;
  /** The deck languages that use the script. The first is assumed in a deck of another language. */
  languages: LanguageCode[];
  /** The line height at which the glyphs of adjacent lines do not touch. */
  minLineHeightEm?: number;
  /** Set if no bundled font has the script: average advance widths, calibrated on Noto. */
  systemFontWidthEm?: { regular: number; bold: number };
  /** Set if Gelasio, or Georgia in an exported file, lacks the script. */
  requiresTinos?: boolean;
}

const EAST_ASIAN_METRICS = { minLineHeightEm: 1.3, systemFontWidthEm: { regular: 1, bold: 1 } };

// Kana and Hangul precede Han, because Japanese and Korean text also has Han characters.
const SCRIPTS_BY_NAME: Record<string, Script> = {
  arabic: {
    pattern: /[\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]/,
    languages: ['ar', 'fa'],
    minLineHeightEm: 1.7,
    systemFontWidthEm: { regular: 0.58, bold: 0.65 },
  },
  devanagari: {
    // Excludes the danda punctuation, which Bengali shares.
    pattern: /[\u0900-\u0963\u0966-\u097F]/,
    languages: ['hi'],
    minLineHeightEm: 1.5,
    systemFontWidthEm: { regular: 0.58, bold: 0.63 },
  },
  bengali: {
    pattern: /[\u0980-\u09FF]/,
    languages: ['bn'],
    minLineHeightEm: 1.5,
    systemFontWidthEm: { regular: 0.6, bold: 0.64 },
  },
  thai: {
    pattern: /[\u0E01-\u0E3A\u0E40-\u0E5B]/,
    languages: ['th'],
    minLineHeightEm: 1.5,
    systemFontWidthEm: { regular: 0.64, bold: 0.68 },
  },
  kana: { pattern: /[\u3041-\u30FA]/, languages: ['ja'], ...EAST_ASIAN_METRICS },
  hangul: {
    pattern: /[\u1100-\u11FF\u3131-\u318E\uAC00-\uD7A3]/,
    languages: ['ko'],
    ...EAST_ASIAN_METRICS,
  },
  han: {
    pattern: /[\u3400-\u9FFF\uF900-\uFAFF]/,
    languages: ['zh-Hans', 'zh-Hant', 'ja', 'ko'],
    ...EAST_ASIAN_METRICS,
  },
  hebrew: { pattern: /[\u0591-\u05F4]/, languages: ['he'], requiresTinos: true },
  cyrillic: { pattern: /[\u0400-\u052F]/, languages: ['ru', 'uk'], requiresTinos: true },
  // A single Greek letter is a symbol, as in "5 μm".
  greek: { pattern: /[\u0386-\u03CE]{2}/, languages: ['el'], requiresTinos: true },
  vietnamese: {
    pattern: /[ƠơƯư\u1EA0-\u1EF9]/,
    languages: ['vi'],
    minLineHeightEm: 1.25,
    requiresTinos: true,
  },
  accentedLetters: { pattern: /[À-ÖØ-ÝĀ-žȘȚЁЇЙ]/, languages: [], minLineHeightEm: 1.1 },
  emoji: { pattern: /\p{Emoji_Presentation}|\uFE0F/u, languages: [], minLineHeightEm: 1.2 },
};

const SCRIPTS = Object.values(SCRIPTS_BY_NAME);

interface ScriptTraits {
  language: LanguageCode;
  minLineHeightEm: number;
  requiresTinos: boolean;
  usesSystemFont: boolean;
}

/** Returns what the scripts in `text` require, whether or not `deckLanguage` uses them. */
export function getScriptTraits(text: string, deckLanguage: LanguageCode): ScriptTraits {
  const deckScripts = SCRIPTS.filter(({ languages }) => languages.includes(deckLanguage));
  const scripts = text === '' ? deckScripts : SCRIPTS.filter(({ pattern }) => pattern.test(text));
  const languages = scripts.flatMap((script) => script.languages);
  return {
    language: languages.includes(deckLanguage) ? deckLanguage : (languages[0] ?? deckLanguage),
    minLineHeightEm: Math.max(0, ...scripts.map((script) => script.minLineHeightEm ?? 0)),
    // Includes the deck's scripts, so that its digits and Latin names have the same serif.
    requiresTinos: [...scripts, ...deckScripts].some((script) => script.requiresTinos),
    usesSystemFont: scripts.some((script) => script.systemFontWidthEm),
  };
}

export function findSystemFontWidth(character: string): Script['systemFontWidthEm'] {
  return SCRIPTS.find(({ pattern }) => pattern.test(character))?.systemFontWidthEm;
}

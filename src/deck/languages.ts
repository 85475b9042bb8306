/** The supported deck languages by BCP 47 tag, in order of `englishName`. */
export const LANGUAGES = {
  ar: { englishName: 'Arabic', nativeName: 'العربية' },
  bn: { englishName: 'Bengali', nativeName: 'বাংলা' },
  'zh-Hans': { englishName: 'Chinese (Simplified)', nativeName: '简体中文' },
  'zh-Hant': { englishName: 'Chinese (Traditional)', nativeName: '繁體中文' },
  cs: { englishName: 'Czech', nativeName: 'Čeština' },
  da: { englishName: 'Danish', nativeName: 'Dansk' },
  nl: { englishName: 'Dutch', nativeName: 'Nederlands' },
  en: { englishName: 'English', nativeName: 'English' },
  fi: { englishName: 'Finnish', nativeName: 'Suomi' },
  fr: { englishName: 'French', nativeName: 'Français' },
  de: { englishName: 'German', nativeName: 'Deutsch' },
  el: { englishName: 'Greek', nativeName: 'Ελληνικά' },
  he: { englishName: 'Hebrew', nativeName: 'עברית' },
  hi: { englishName: 'Hindi', nativeName: 'हिन्दी' },
  hu: { englishName: 'Hungarian', nativeName: 'Magyar' },
  id: { englishName: 'Indonesian', nativeName: 'Bahasa Indonesia' },
  it: { englishName: 'Italian', nativeName: 'Italiano' },
  ja: { englishName: 'Japanese', nativeName: '日本語' },
  ko: { englishName: 'Korean', nativeName: '한국어' },
  ms: { englishName: 'Malay', nativeName: 'Bahasa Melayu' },
  nb: { englishName: 'Norwegian', nativeName: 'Norsk bokmål' },
  fa: { englishName: 'Persian', nativeName: 'فارسی' },
  pl: { englishName: 'Polish', nativeName: 'Polski' },
  pt: { englishName: 'Portuguese', nativeName: 'Português' },
  ro: { englishName: 'Romanian', nativeName: 'Română' },
  ru: { englishName: 'Russian', nativeName: 'Русский' },
  es: { englishName: 'Spanish', nativeName: 'Español' },
  sv: { englishName: 'Swedish', nativeName: 'Svenska' },
  th: { englishName: 'Thai', nativeName: 'ไทย' },
  tr: { englishName: 'Turkish', nativeName: 'Türkçe' },
  uk: { englishName: 'Ukrainian', nativeName: 'Українська' },
  vi: { englishName: 'Vietnamese', nativeName: 'Tiếng Việt' },
} as const;

export type LanguageCode = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as LanguageCode[];

const RIGHT_TO_LEFT_LANGUAGES: LanguageCode[] = ['ar', 'fa', 'he'];

export function isRightToLeft(language: LanguageCode): boolean {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language);
}

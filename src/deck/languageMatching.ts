import { LANGUAGE_CODES, LANGUAGES, type LanguageCode } from './languages';
import { buildSearchKey } from './search';

export interface DeviceLocale {
  languageCode: string | null;
  languageScriptCode: string | null;
  languageRegionCode: string | null;
}

/** Deprecated and macrolanguage codes that devices report. */
const LANGUAGE_ALIASES: Record<string, LanguageCode> = { iw: 'he', in: 'id', no: 'nb', nn: 'nb' };
const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

function getLanguageTag(locale: DeviceLocale): string {
  const languageCode = locale.languageCode ?? '';
  if (languageCode !== 'zh') return LANGUAGE_ALIASES[languageCode] ?? languageCode;

  const isTraditionalRegion = TRADITIONAL_CHINESE_REGIONS.includes(locale.languageRegionCode ?? '');
  return `zh-${locale.languageScriptCode ?? (isTraditionalRegion ? 'Hant' : 'Hans')}`;
}

function isLanguageCode(tag: string): tag is LanguageCode {
  return tag in LANGUAGES;
}

/** Returns the first supported language of `locales`, or English if there is none. */
export function matchDeviceLanguage(locales: DeviceLocale[]): LanguageCode {
  return locales.map(getLanguageTag).find(isLanguageCode) ?? 'en';
}

/** Returns the languages whose English or native name contains `query`. */
export function searchLanguages(query: string): LanguageCode[] {
  const queryKey = buildSearchKey(query);
  return LANGUAGE_CODES.filter((code) => {
    const { englishName, nativeName } = LANGUAGES[code];
    return buildSearchKey(`${englishName} ${nativeName}`).includes(queryKey);
  });
}

import { matchDeviceLanguage, searchLanguages } from './languageMatching';

function buildLocale(languageCode, languageScriptCode = null, languageRegionCode = null) {
  return { languageCode, languageScriptCode, languageRegionCode };
}

describe('matchDeviceLanguage', () => {
  it.each([
    [buildLocale('pt', null, 'BR'), 'pt'],
    [buildLocale('iw'), 'he'],
    [buildLocale('in'), 'id'],
    [buildLocale('no'), 'nb'],
    [buildLocale('zh', null, 'CN'), 'zh-Hans'],
    [buildLocale('zh', null, 'TW'), 'zh-Hant'],
    [buildLocale('zh', 'Hans', 'HK'), 'zh-Hans'],
    [buildLocale('cy'), 'en'],
    [buildLocale(null), 'en'],
  ])('maps %j to %s', (locale, expectedLanguage) => {
    expect(matchDeviceLanguage([locale])).toBe(expectedLanguage);
  });

  it('skips an unsupported first preference', () => {
    expect(matchDeviceLanguage([buildLocale('ca'), buildLocale('es')])).toBe('es');
  });
});

describe('searchLanguages', () => {
  it('returns all 32 languages for an empty query', () => {
    expect(searchLanguages('')).toHaveLength(32);
  });

  it.each(['SPAN', 'espanol', ' Español '])('finds Spanish for %j', (query) => {
    expect(searchLanguages(query)).toEqual(['es']);
  });
});

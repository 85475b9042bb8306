import type { LanguageCode } from '@/deck/languages';
import {
  getLanguageDirection,
  splitByDirection,
  type DirectionalRun,
} from '@/scene/text/direction';
import { getScriptTraits } from '@/scene/text/scripts';
import type { Direction, SceneText } from '@/scene/types';

import { escapeMarkup } from '../escapeMarkup';
import { LANGUAGE_TAGS } from './languageTags';
import type { ElementParts } from './textProperties';

const SLIDE_NUMBER_FIELD_ID = '{6D1C5B7E-3F0A-4C52-9B84-2E7A90D4C1F3}';
const DEFAULT_LANGUAGES: Record<Direction, LanguageCode> = { ltr: 'en', rtl: 'ar' };
const NO_OVERRIDES: ElementParts = { attributes: [], children: [] };

/**
 * PowerPoint orders spaces and punctuation by the language of their run, so text in both
 * directions is split into one run a direction, as PowerPoint does while a person types.
 */
export function buildRunsXml(
  paragraph: string,
  { language, direction }: Pick<SceneText, 'language' | 'direction'>,
  deckLanguage: LanguageCode,
  overrides = NO_OVERRIDES
): string {
  return splitByDirection(paragraph, direction)
    .map((run) => {
      const runLanguage = getRunLanguage(run, language, deckLanguage);
      const properties = buildRunPropertiesXml(runLanguage, overrides);
      return `<a:r>${properties}<a:t>${escapeMarkup(run.text)}</a:t></a:r>`;
    })
    .join('');
}

function getRunLanguage(
  { text, direction }: DirectionalRun,
  textBoxLanguage: LanguageCode,
  deckLanguage: LanguageCode
): LanguageCode {
  const usesDeckScript = getScriptTraits(text, deckLanguage).language === deckLanguage;
  // Only the rest of the text box tells whether a run of Han characters is Japanese or Chinese.
  const language = usesDeckScript ? deckLanguage : getScriptTraits(text, textBoxLanguage).language;
  return getLanguageDirection(language) === direction ? language : DEFAULT_LANGUAGES[direction];
}

export function buildSlideNumberFieldXml(
  text: string,
  language: LanguageCode,
  overrides = NO_OVERRIDES
): string {
  return (
    `<a:fld id="${SLIDE_NUMBER_FIELD_ID}" type="slidenum">` +
    `${buildRunPropertiesXml(language, overrides)}<a:t>${text}</a:t></a:fld>`
  );
}

function buildRunPropertiesXml(language: LanguageCode, overrides: ElementParts): string {
  return (
    `<a:rPr lang="${LANGUAGE_TAGS[language]}"${overrides.attributes.join('')}>` +
    `${overrides.children.join('')}</a:rPr>`
  );
}

import { isRightToLeft, type LanguageCode } from '@/deck/languages';
import { splitByDirection } from '@/scene/text/direction';
import type { SceneText } from '@/scene/types';

import { escapeMarkup } from '../escapeMarkup';
import { LANGUAGE_TAGS } from './languageTags';
import type { ElementParts } from './textProperties';

const SLIDE_NUMBER_FIELD_ID = '{6D1C5B7E-3F0A-4C52-9B84-2E7A90D4C1F3}';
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
  const leftToRightLanguage = [language, deckLanguage].find((code) => !isRightToLeft(code)) ?? 'en';
  return splitByDirection(paragraph, direction)
    .map((run) => {
      const runLanguage = run.direction === 'rtl' ? language : leftToRightLanguage;
      const properties = buildRunPropertiesXml(runLanguage, overrides);
      return `<a:r>${properties}<a:t>${escapeMarkup(run.text)}</a:t></a:r>`;
    })
    .join('');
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

import type { LanguageCode } from '@/deck/languages';
import type { SlideLayout } from '@/deck/types';
import type { SceneText, SceneTextBox, TextField } from '@/scene/types';

import { buildRectangleXml } from './drawing';
import { LANGUAGE_TAGS } from './languageTags';
import type { Shape } from './shapeTree';
import {
  buildLevelPropertiesXml,
  buildParagraphPropertiesXml,
  getRunOverrides,
} from './textProperties';
import { buildRunsXml, buildSlideNumberFieldXml } from './textRuns';

export const PICTURE_PLACEHOLDER = 'type="pic" idx="20"';

// A layout's main text has index 1, so that it carries over when the layout is changed.
const PLACEHOLDERS: Record<TextField, { name: string; attributes: string }> = {
  heading: { name: 'Title', attributes: 'type="title"' },
  points: { name: 'Points', attributes: 'type="body" idx="1"' },
  statLabel: { name: 'Figure label', attributes: 'type="body" idx="1"' },
  quoteText: { name: 'Quote', attributes: 'type="body" idx="1"' },
  deckTitle: { name: 'Footer', attributes: 'type="ftr" idx="11"' },
  slideNumber: { name: 'Slide number', attributes: 'type="sldNum" idx="12"' },
  subheading: { name: 'Subtitle', attributes: 'type="body" idx="13"' },
  statValue: { name: 'Figure', attributes: 'type="body" idx="14"' },
  quoteAuthor: { name: 'Author', attributes: 'type="body" idx="15"' },
};
const TITLE_LAYOUT_ATTRIBUTES: Partial<Record<TextField, string>> = {
  heading: 'type="ctrTitle"',
  subheading: 'type="subTitle" idx="1"',
};
const ANCHORS = { top: 't', middle: 'ctr', bottom: 'b' };
const SLIDE_NUMBER_PROMPT = '‹#›';

interface PlaceholderContext {
  /** Absent for the slide master. */
  layout?: SlideLayout;
  deckLanguage: LanguageCode;
}

/** Returns the placeholder of a master or layout, which defines the frame and the formatting. */
export function buildTemplatePlaceholder(
  textBox: SceneTextBox,
  context: PlaceholderContext
): Shape {
  const { field, anchor, frame } = textBox;
  const hasCustomPrompt = context.layout && field !== 'deckTitle' && field !== 'slideNumber';
  const promptBox = { ...textBox, paragraphs: getPromptParagraphs(textBox) };
  return {
    name: PLACEHOLDERS[field].name,
    placeholder: getAttributes(field, context) + (hasCustomPrompt ? ' hasCustomPrompt="1"' : ''),
    propertiesXml: buildRectangleXml(frame),
    textBodyXml:
      `<a:bodyPr wrap="square" lIns="0" tIns="0" rIns="0" bIns="0" anchor="${ANCHORS[anchor]}">` +
      `<a:normAutofit/></a:bodyPr><a:lstStyle>${buildLevelPropertiesXml(textBox)}</a:lstStyle>` +
      buildParagraphsXml(promptBox, textBox, context),
  };
}

/** Returns the placeholder of a slide, which inherits from the layout's `inheritedText`. */
export function buildSlidePlaceholder(
  textBox: SceneTextBox,
  inheritedText: SceneText,
  context: PlaceholderContext
): Shape {
  return {
    name: PLACEHOLDERS[textBox.field].name,
    placeholder: getAttributes(textBox.field, context),
    textBodyXml: `<a:bodyPr/><a:lstStyle/>${buildParagraphsXml(textBox, inheritedText, context)}`,
  };
}

function getAttributes(field: TextField, { layout }: PlaceholderContext): string {
  const titleLayoutAttributes = layout === 'title' ? TITLE_LAYOUT_ATTRIBUTES[field] : undefined;
  return titleLayoutAttributes ?? PLACEHOLDERS[field].attributes;
}

function getPromptParagraphs({ field, paragraphs }: SceneTextBox): string[] {
  if (field === 'deckTitle') return paragraphs;
  if (field === 'slideNumber') return [SLIDE_NUMBER_PROMPT];
  return [field === 'statValue' ? '00%' : PLACEHOLDERS[field].name];
}

function buildParagraphsXml(
  textBox: SceneTextBox,
  inheritedText: SceneText,
  { deckLanguage }: PlaceholderContext
): string {
  if (textBox.paragraphs.length === 0) {
    return `<a:p><a:endParaRPr lang="${LANGUAGE_TAGS[deckLanguage]}"/></a:p>`;
  }

  const properties = buildParagraphPropertiesXml(textBox, inheritedText);
  const runOverrides = getRunOverrides(textBox, inheritedText);
  return textBox.paragraphs
    .map((paragraph) => {
      const runs =
        textBox.field === 'slideNumber'
          ? buildSlideNumberFieldXml(paragraph, deckLanguage, runOverrides)
          : buildRunsXml(paragraph, textBox, deckLanguage, runOverrides);
      return `<a:p>${properties}${runs}</a:p>`;
    })
    .join('');
}

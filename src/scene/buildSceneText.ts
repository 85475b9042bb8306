import { normalizeLine } from '@/deck/text';

import { BULLET_INDENTS_EM } from './bullets';
import { selectFont } from './fonts';
import { resolveFrame, type SceneContext } from './sceneContext';
import type { TextBoxSpec } from './styles/types';
import { detectDirection, markOppositeDirection } from './text/direction';
import { fitFontSize, getParagraphGap } from './text/fitText';
import { getScriptTraits } from './text/scripts';
import type { Direction, SceneText } from './types';

const DEFAULT_LINE_HEIGHT_EM = 1.25;

/** Resolves `spec` and fits `rawParagraphs` to it. Blank paragraphs are dropped. */
export function buildSceneText(
  rawParagraphs: string[],
  spec: TextBoxSpec,
  context: SceneContext,
  { avoidsWidow = false } = {}
): SceneText {
  const paragraphs = rawParagraphs.map(normalizeLine).filter((paragraph) => paragraph !== '');
  const text = paragraphs.join(' ');
  const traits = getScriptTraits(text, context.language);
  const direction = text === '' ? context.direction : detectDirection(text, context.language);
  const frame = resolveFrame(spec.frame, context);
  const fontName = selectFont(spec.font, traits);
  const lineHeightEm = Math.max(
    spec.lineHeightEm ?? DEFAULT_LINE_HEIGHT_EM,
    traits.minLineHeightEm
  );
  const indentEm = spec.bulletType ? BULLET_INDENTS_EM[spec.bulletType] : 0;
  const fontSize = fitFontSize(paragraphs, {
    frame,
    fontName,
    usesSystemFont: traits.usesSystemFont,
    maxFontSize: spec.maxFontSize,
    lineHeightEm,
    indentEm,
    isSingleLine: spec.isSingleLine ?? false,
    avoidsWidow,
  });

  return {
    frame,
    paragraphs: paragraphs.map((paragraph) =>
      markOppositeDirection(paragraph, direction, context.language)
    ),
    fontName,
    usesSystemFont: traits.usesSystemFont,
    fontSize,
    lineHeight: fontSize * lineHeightEm,
    paragraphGap: spec.bulletType ? getParagraphGap(fontSize) : 0,
    color: context.palette[spec.color],
    // Points stay next to their markers. Other text stays aligned with the slide's decoration.
    align: resolveAlign(spec.align, spec.bulletType ? direction : context.direction),
    anchor: spec.anchor ?? 'top',
    direction,
    language: traits.language,
    bullet: spec.bulletType
      ? { type: spec.bulletType, color: context.palette.accentText, indent: fontSize * indentEm }
      : null,
  };
}

function resolveAlign(align: TextBoxSpec['align'], direction: Direction): SceneText['align'] {
  if (align === 'center') return 'center';
  if (align === 'end') return direction === 'rtl' ? 'left' : 'right';
  return direction === 'rtl' ? 'right' : 'left';
}

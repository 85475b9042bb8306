import { JUSTIFY_CONTENT } from '@/scene/anchors';
import { getBulletMarker } from '@/scene/bullets';
import { formatSvgPath } from '@/scene/quoteMark';
import {
  PATH_SIZE,
  SLIDE_HEIGHT,
  SLIDE_WIDTH,
  type ScenePhoto,
  type SceneShape,
  type SceneText,
  type SlideScene,
} from '@/scene/types';

import { escapeMarkup } from '../escapeMarkup';
import { buildFillCss, buildFontCss, buildFrameCss } from './css';

export function buildPageHtml(scene: SlideScene, photoBase64: string | null): string {
  const background = buildFillCss(scene.background, { width: SLIDE_WIDTH, height: SLIDE_HEIGHT });
  return (
    `<section style="${background}">` +
    scene.shapes.map(buildShapeHtml).join('') +
    (scene.photo ? buildPhotoHtml(scene.photo, photoBase64) : '') +
    scene.textBoxes.map(buildTextHtml).join('') +
    '</section>'
  );
}

function buildShapeHtml(shape: SceneShape): string {
  const placement = `${buildFrameCss(shape.frame)};opacity:${shape.opacity}`;
  switch (shape.type) {
    case 'rectangle':
    case 'circle': {
      const radius = shape.type === 'circle' ? '50%' : `${shape.cornerRadius}pt`;
      const fill = buildFillCss(shape.fill, shape.frame);
      return `<div style="${placement};border-radius:${radius};${fill}"></div>`;
    }
    case 'ring': {
      const border = `border:${shape.strokeWidth}pt solid ${shape.color.hex}`;
      return `<div style="${placement};border-radius:50%;${border}"></div>`;
    }
    case 'quoteMark':
      return (
        `<svg style="${placement}" viewBox="0 0 ${PATH_SIZE} ${PATH_SIZE}" ` +
        'preserveAspectRatio="none">' +
        `<path d="${formatSvgPath(shape.path)}" fill="${shape.color.hex}"/></svg>`
      );
  }
}

function buildPhotoHtml(photo: ScenePhoto, photoBase64: string | null): string {
  const placement = `${buildFrameCss(photo.frame)};border-radius:${photo.cornerRadius}pt`;
  if (!photoBase64) return `<div style="${placement};background:${photo.blockColor.hex}"></div>`;

  const mimeType = photo.uri?.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return (
    `<img style="${placement}" alt="${escapeMarkup(photo.altText)}" ` +
    `src="data:${mimeType};base64,${photoBase64}">`
  );
}

function buildTextHtml(text: SceneText): string {
  const { bullet } = text;
  const style = [
    buildFrameCss(text.frame),
    buildFontCss(text.fontName),
    `font-size:${text.fontSize}pt`,
    `line-height:${text.lineHeight}pt`,
    `color:${text.color.hex}`,
    `text-align:${text.align}`,
    `justify-content:${JUSTIFY_CONTENT[text.anchor]}`,
    `gap:${text.paragraphGap}pt`,
  ].join(';');
  const paragraphs = text.paragraphs.map((paragraph, index) => {
    const paragraphHtml = `<p>${escapeMarkup(paragraph)}</p>`;
    if (!bullet) return paragraphHtml;

    return (
      `<div class="point"><span style="width:${bullet.indent}pt;color:${bullet.color.hex}">` +
      `${getBulletMarker(bullet.type, index)}</span>${paragraphHtml}</div>`
    );
  });
  return (
    `<div class="text" lang="${text.language}" dir="${text.direction}" style="${style}">` +
    `${paragraphs.join('')}</div>`
  );
}

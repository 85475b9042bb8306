import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { strFromU8, unzipSync } from 'fflate';

import { buildOrdinarySlides } from '@/scene/testing/sampleSlides';
import { buildDeck, buildSlide } from '@/testing/builders';

import { buildPptx } from '../pptx/buildPptx';

/** Exports a deck, by default of one slide a layout, and returns queries on its zip entries. */
export async function exportPackage({
  slides = buildOrdinarySlides('en'),
  photo = null,
  onProgress = undefined,
  ...deckOverrides
} = {}) {
  const bytes = await buildPptx({
    appearance: buildDeck(deckOverrides),
    slides: slides.map((slide) => buildSlide(slide)),
    readPhoto: async () => photo,
    onProgress,
  });
  const entries = unzipSync(bytes);
  const entryNames = Object.keys(entries);
  const parser = new DOMParser({ onError: onWarningStopParsing });

  /** Returns the `tagName` elements of the XML entries whose name starts with `pathPrefix`. */
  function findElements(pathPrefix, tagName) {
    return entryNames
      .filter((name) => name.startsWith(pathPrefix) && !name.startsWith('ppt/media/'))
      .map((name) => parser.parseFromString(strFromU8(entries[name]), 'text/xml'))
      .flatMap((document) => Array.from(document.getElementsByTagName(tagName)));
  }

  function findAttributes(pathPrefix, tagName, attributeName) {
    return findElements(pathPrefix, tagName).map((element) => element.getAttribute(attributeName));
  }

  function findTexts(pathPrefix, tagName = 'a:t') {
    return findElements(pathPrefix, tagName).map((element) => element.textContent);
  }

  return { bytes, entryNames, findElements, findAttributes, findTexts };
}

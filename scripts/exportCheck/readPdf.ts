import { DOMParser, type Element } from '@xmldom/xmldom';

import type { Frame, Size } from '@/scene/types';

import { runCommand } from './runCommand';

export interface PdfWord {
  text: string;
  frame: Frame;
}

export interface PdfPage extends Size {
  words: PdfWord[];
}

export async function readPdfPages(pdfPath: string): Promise<PdfPage[]> {
  const xhtml = await runCommand('pdftotext', ['-bbox', pdfPath, '-']);
  const document = new DOMParser().parseFromString(xhtml, 'text/xml');
  return Array.from(document.getElementsByTagName('page'), (page) => ({
    width: Number(page.getAttribute('width')),
    height: Number(page.getAttribute('height')),
    // A combining mark is reported as a word of zero width, at an offset from where it is drawn.
    words: Array.from(page.getElementsByTagName('word'), parseWord).filter(
      ({ frame }) => frame.width > 0
    ),
  }));
}

function parseWord(word: Element): PdfWord {
  const [xMin, yMin, xMax, yMax] = ['xMin', 'yMin', 'xMax', 'yMax'].map((name) =>
    Number(word.getAttribute(name))
  );
  return {
    text: word.textContent ?? '',
    frame: { x: xMin, y: yMin, width: xMax - xMin, height: yMax - yMin },
  };
}

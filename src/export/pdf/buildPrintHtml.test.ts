import { DOMParser } from '@xmldom/xmldom';

import { buildDeck, buildSlide } from '@/testing/builders';

import { buildPrintHtml } from './buildPrintHtml';

async function exportHtml({ slides, photoBase64 = null, onProgress, ...deckOverrides }) {
  const html = await buildPrintHtml({
    appearance: buildDeck(deckOverrides),
    slides: slides.map((slide) => buildSlide(slide)),
    readPhoto: async () => photoBase64,
    readFont: async (fontName) => btoa(fontName),
    onProgress,
  });
  const document = new DOMParser().parseFromString(html, 'text/html');
  return { html, findElements: (tagName) => Array.from(document.getElementsByTagName(tagName)) };
}

it('has one page a slide', async () => {
  const { findElements } = await exportHtml({
    slides: [
      { layout: 'title', heading: 'Trees' },
      { layout: 'closing', heading: 'Thanks' },
    ],
  });

  expect(findElements('section').map((page) => page.textContent)).toEqual(['Trees', 'Thanks']);
});

it('keeps markup in slide text, alt text and the title as text', async () => {
  const text = '"></title><script>alert(1)</script> &amp;';

  const { findElements } = await exportHtml({
    title: text,
    slides: [{ layout: 'photoSplit', heading: text, photoUri: 'photos/1.jpg' }],
    photoBase64: 'AAAA',
  });

  expect(findElements('script')).toEqual([]);
  expect(findElements('p')[0].textContent).toBe(text);
  expect(findElements('img')[0].getAttribute('alt')).toBe(text);
  expect(findElements('title')[0].textContent).toBe(text);
});

it('embeds once each font that draws text, and no other', async () => {
  const slides = ['Trees', 'Деревья', 'Shade'].map((heading) => ({ layout: 'title', heading }));

  const { html } = await exportHtml({ style: 'editorial', slides });

  const embeddedFonts = Array.from(html.matchAll(/font\/ttf;base64,(.*?)\)/g), (match) =>
    atob(match[1])
  );
  expect(embeddedFonts).toEqual(['Gelasio_400Regular', 'Tinos_400Regular']);
});

it('embeds the photo', async () => {
  const slides = [{ layout: 'photoSplit', photoUri: 'photos/1.jpg' }];

  const { findElements } = await exportHtml({ slides, photoBase64: 'AAAA' });

  expect(findElements('img')[0].getAttribute('src')).toBe('data:image/jpeg;base64,AAAA');
});

it('draws an accent block for a missing photo', async () => {
  const slides = [{ layout: 'photoSplit', photoUri: 'photos/1.jpg' }];

  const { html, findElements } = await exportHtml({ slides, accentHex: '#047857' });

  expect(findElements('img')).toEqual([]);
  expect(html).toContain('background:#047857');
});

it('marks the language and direction of Hebrew text', async () => {
  const slides = [{ layout: 'title', heading: 'מבוא ל-Python 3' }];

  const { findElements } = await exportHtml({ language: 'he', slides });

  const textBox = findElements('p')[0].parentNode;
  expect([textBox.getAttribute('lang'), textBox.getAttribute('dir')]).toEqual(['he', 'rtl']);
});

it('leaves out the speaker notes', async () => {
  const { html } = await exportHtml({ slides: [{ speakerNotes: 'Pause here' }] });

  expect(html).not.toContain('Pause here');
});

it('reports progress after each slide', async () => {
  const onProgress = jest.fn();

  await exportHtml({ slides: [{}, {}], onProgress });

  expect(onProgress.mock.calls).toEqual([[1], [2]]);
});

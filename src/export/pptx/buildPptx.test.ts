import { buildOrdinarySlides } from '@/scene/testing/sampleSlides';

import { createJpeg } from '../testing/createJpeg';
import { exportPackage } from '../testing/exportPackage';
import { readPptx } from '../testing/readPptx';

async function readBackWithPythonPptx(options) {
  const { bytes } = await exportPackage(options);
  return readPptx(bytes);
}

describe('a deck read back with python-pptx', () => {
  let presentation;

  beforeAll(async () => {
    const slides = buildOrdinarySlides('en').map((slide, index) => ({
      ...slide,
      heading: `Heading ${index + 1}`,
      points: ['Oak', '', 'Elm'],
      photoUri: 'photos/1.jpg',
      speakerNotes: index === 1 ? 'Pause.\r\n\r\nThen ask.' : null,
    }));
    presentation = await readBackWithPythonPptx({
      title: 'Trees',
      slides,
      photo: await createJpeg(40, 30),
    });
  });

  it('is 16:9', () => {
    expect(presentation.size).toEqual([960, 540]);
  });

  it('has one master with six named layouts', () => {
    expect(presentation.masterCount).toBe(1);
    expect(presentation.slides.map((slide) => slide.layoutName)).toEqual([
      'Title',
      'Bullets',
      'Big stat',
      'Quote',
      'Photo split',
      'Closing',
    ]);
  });

  it('has the headings as slide titles, in order', () => {
    expect(presentation.slides.map((slide) => slide.title)).toEqual(
      [1, 2, 3, 4, 5, 6].map((slideNumber) => `Heading ${slideNumber}`)
    );
  });

  it('has real placeholders at the frames of the design', () => {
    expect(presentation.slides[4].placeholders).toEqual([
      { type: 'TITLE', content: 'Heading 5', frame: [64, 52, 396, 128] },
      { type: 'BODY', content: 'Oak\nElm', frame: [64, 200, 396, 290] },
      { type: 'FOOTER', content: 'Trees', frame: [64, 492, 600, 28] },
      { type: 'SLIDE_NUMBER', content: '5', frame: [836, 492, 60, 28] },
      { type: 'PICTURE', content: [40, 30], frame: [480, 108, 432, 324] },
    ]);
  });

  it('has notes, with their line breaks, on slide 2 only', () => {
    expect(presentation.slides.map((slide) => slide.notes)).toEqual([
      null,
      'Pause.\n\nThen ask.',
      null,
      null,
      null,
      null,
    ]);
  });
});

it.each([
  ['markup', 'R&D <2027> "plan" ]]>', 'R&D <2027> "plan" ]]>'],
  ['characters that XML forbids', '\u000BA\u0000\uFFFF\uD83DB', 'AB'],
  ['emoji and joiners', '👨‍👩‍👧 می\u200Cخواهیم', '👨‍👩‍👧 می\u200Cخواهیم'],
])('writes text with %s so that every part parses', async (_, text, expectedText) => {
  const slide = {
    layout: 'photoSplit',
    heading: text,
    speakerNotes: text,
    photoUri: 'photos/1.jpg',
  };

  const presentation = await readBackWithPythonPptx({
    title: text,
    slides: [slide],
    photo: await createJpeg(40, 30),
  });

  expect(presentation).toMatchObject({
    title: expectedText,
    slides: [{ title: expectedText, notes: expectedText }],
  });
});

it('awaits onProgress after each slide', async () => {
  const events = [];
  const onProgress = async (completedSlideCount) => {
    events.push(`start ${completedSlideCount}`);
    await new Promise((resolve) => setTimeout(resolve));
    events.push(`end ${completedSlideCount}`);
  };

  await exportPackage({ slides: [{}, {}], onProgress });

  expect(events).toEqual(['start 1', 'end 1', 'start 2', 'end 2']);
});

import { buildScene, DESIGNS, findTextBox } from './testing/sceneHelpers';
import { SLIDE_HEIGHT, SLIDE_WIDTH } from './types';

function getContentFrames({ textBoxes, photo }) {
  return [...textBoxes, ...(photo ? [photo] : [])].map(({ frame }) => frame);
}

function areOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

describe.each(DESIGNS)('$style $layout', ({ style, layout }) => {
  it('keeps its text boxes and photo on the slide', () => {
    const frames = getContentFrames(buildScene({ layout }, { style }));

    const outsideFrames = frames.filter(
      ({ x, y, width, height }) =>
        x < 0 || y < 0 || x + width > SLIDE_WIDTH || y + height > SLIDE_HEIGHT
    );

    expect(outsideFrames).toEqual([]);
  });

  it('has no overlap between text boxes and photo', () => {
    const frames = getContentFrames(buildScene({ layout }, { style }));

    const overlappingFrames = frames.filter((frame) =>
      frames.some((other) => other !== frame && areOverlapping(frame, other))
    );

    expect(overlappingFrames).toEqual([]);
  });

  it('mirrors every frame in a right-to-left deck', () => {
    const getFrames = (scene) => [
      ...scene.shapes.map(({ frame }) => frame),
      ...getContentFrames(scene),
    ];
    const frames = getFrames(buildScene({ layout }, { style, language: 'en' }));

    const mirroredFrames = getFrames(buildScene({ layout }, { style, language: 'he' }));

    expect(mirroredFrames).toEqual(
      frames.map((frame) => ({ ...frame, x: SLIDE_WIDTH - frame.x - frame.width }))
    );
  });
});

describe('text boxes', () => {
  it('lists the fields in reading order, including the empty ones', () => {
    const scene = buildScene(
      { layout: 'bigStat', heading: '', statValue: '30%' },
      { title: 'Trees' }
    );

    expect(scene.textBoxes.map(({ field, paragraphs }) => [field, paragraphs])).toEqual([
      ['heading', []],
      ['statValue', ['30%']],
      ['statLabel', []],
      ['subheading', []],
      ['deckTitle', ['Trees']],
      ['slideNumber', ['7']],
    ]);
  });

  it('skips blank points', () => {
    const scene = buildScene({ points: ['First', '', '  ', 'Last'] });

    expect(findTextBox(scene, 'points').paragraphs).toEqual(['First', 'Last']);
  });

  it('joins the lines of a pasted heading', () => {
    const scene = buildScene({ heading: ' Cooler\r\ncities ' });

    expect(findTextBox(scene, 'heading').paragraphs).toEqual(['Cooler cities']);
  });
});

describe('direction', () => {
  it.each([
    ['he', 'מבוא ל-Python 3'],
    ['ar', 'دورة الماء (H2O) في 3 خطوات.'],
    ['fa', 'می\u200Cخواهیم درخت بکاریم'],
    ['en', 'دورة الماء (H2O) في 3 خطوات.'],
  ])('starts a point on the right in a deck in %s: %s', (language, point) => {
    const scene = buildScene({ points: [point] }, { language });

    expect(findTextBox(scene, 'points')).toMatchObject({
      paragraphs: [point],
      direction: 'rtl',
      align: 'right',
    });
  });

  it('aligns an English heading with the decoration of a Hebrew deck', () => {
    const scene = buildScene({ heading: 'Why trees?' }, { language: 'he' });

    expect(findTextBox(scene, 'heading')).toMatchObject({ direction: 'ltr', align: 'right' });
  });

  it('encloses an English point of a Hebrew list in direction marks', () => {
    const scene = buildScene({ points: ['עצים', 'Why trees?'] }, { language: 'he' });

    expect(findTextBox(scene, 'points').paragraphs).toEqual(['עצים', '\u200EWhy trees?\u200E']);
  });

  it('embeds a Hebrew point of an English list', () => {
    const scene = buildScene({ points: ['Our first course', 'מבוא ל-Python 3'] });

    expect(findTextBox(scene, 'points').paragraphs[1]).toBe('\u202Bמבוא ל-Python 3\u202C');
  });

  it("gives an empty box the deck's direction", () => {
    const scene = buildScene({ points: [] }, { language: 'ar' });

    expect(findTextBox(scene, 'points').direction).toBe('rtl');
  });
});

describe('fonts', () => {
  it.each([
    ['en', 'Trees', 'Gelasio_400Regular_Italic'],
    ['en', 'Pores of 5 μm', 'Gelasio_400Regular_Italic'],
    ['en', 'Деревья', 'Tinos_400Regular_Italic'],
    ['ru', '2027', 'Tinos_400Regular_Italic'],
    ['el', 'Δέντρα', 'Tinos_400Regular_Italic'],
    ['he', 'עצים', 'Tinos_400Regular_Italic'],
    ['vi', 'Cây xanh', 'Tinos_400Regular_Italic'],
    ['ja', '木陰', 'Gelasio_400Regular'],
  ])('draws an Editorial subheading in %s, %s, with %s', (language, subheading, expectedFont) => {
    const scene = buildScene({ subheading }, { style: 'editorial', language });

    expect(findTextBox(scene, 'subheading').fontName).toBe(expectedFont);
  });

  it.each([
    ['Trees', 1],
    ['Übung', 1.1],
    ['Trees 🌳', 1.2],
    ['Ẩm thực', 1.25],
    ['木陰', 1.3],
    ['나무', 1.3],
    ['पेड़', 1.5],
    ['গাছ', 1.5],
    ['ต้นไม้', 1.5],
    ['أشجار', 1.7],
  ])('gives %s a line height of %d em in an English deck', (heading, expectedLineHeightEm) => {
    const scene = buildScene({ layout: 'title', heading }, { style: 'bold' });

    const { lineHeight, fontSize } = findTextBox(scene, 'heading');
    expect(lineHeight / fontSize).toBeCloseTo(expectedLineHeightEm);
  });
});

describe('photo', () => {
  it.each(DESIGNS.filter(({ layout }) => layout === 'photoSplit'))(
    'has a 4:3 frame in $style',
    ({ style, layout }) => {
      const { frame } = buildScene({ layout }, { style }).photo;

      expect(frame.width / frame.height).toBe(4 / 3);
    }
  );

  it.each([
    [{ photoKeyword: 'street', heading: 'Shade' }, 'street'],
    [{ photoKeyword: ' ', heading: 'Shade' }, 'Shade'],
    [{ photoKeyword: null, heading: '' }, 'Photo'],
  ])('describes the photo of %j as "%s"', (fields, expectedAltText) => {
    expect(buildScene({ layout: 'photoSplit', ...fields }).photo.altText).toBe(expectedAltText);
  });

  it('hides a photo that is retained from another layout', () => {
    expect(buildScene({ layout: 'quote', photoUri: 'photos/1.jpg' }).photo).toBeNull();
  });
});

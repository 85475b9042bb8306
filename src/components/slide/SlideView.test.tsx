import { render, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';

import { buildScene, findTextBox } from '@/scene/testing/sceneHelpers';
import { SLIDE_WIDTH } from '@/scene/types';

import { SlideView } from './SlideView';

/** Returns the style of the nearest ancestor of `element` that sets `property`. */
function findAncestorStyle(element, property) {
  const style = StyleSheet.flatten(element.parent.props.style);
  return style?.[property] ? style : findAncestorStyle(element.parent, property);
}

it('numbers the points that are not blank', () => {
  const scene = buildScene({ heading: 'Shade', points: ['Oak', '', 'Elm'] }, { style: 'bold' });

  render(<SlideView scene={scene} width={360} />);

  expect(screen.getAllByText(/./).map((text) => text.props.children)).toEqual([
    'Shade',
    '1.',
    'Oak',
    '2.',
    'Elm',
    '7',
  ]);
});

it('omits only the hidden field', () => {
  const scene = buildScene({ heading: 'Shade', points: ['Oak'] });

  render(<SlideView scene={scene} width={360} hiddenField="heading" />);

  expect(screen.queryByText('Shade')).toBeNull();
  expect(screen.getByText('Oak')).toBeOnTheScreen();
});

it('labels the photo placeholder with the keyword', () => {
  const scene = buildScene({ layout: 'photoSplit', photoKeyword: 'street' });

  render(<SlideView scene={scene} width={360} />);

  expect(screen.getByText('street')).toBeOnTheScreen();
});

it('hides the photo keyword from the audience', () => {
  const scene = buildScene({ layout: 'photoSplit', photoKeyword: 'street' });

  render(<SlideView scene={scene} width={360} isPresenting />);

  expect(screen.queryByText('street')).toBeNull();
});

it('draws the photo instead of the placeholder', () => {
  const scene = buildScene({ layout: 'photoSplit', photoKeyword: 'street' });

  render(<SlideView scene={scene} width={360} photoSourceUri="file:///photos/1.jpg" />);

  expect(screen.getByLabelText('street')).toBeOnTheScreen();
  expect(screen.queryByText('street')).toBeNull();
});

it('ignores the system font scale', () => {
  render(<SlideView scene={buildScene({ heading: 'Shade' })} width={360} />);

  expect(screen.getByText('Shade')).toHaveProp('allowFontScaling', false);
});

it("puts Hebrew bullets on the right, whatever the phone's direction", () => {
  const scene = buildScene({ points: ['מבוא ל-Python 3'] }, { language: 'he' });

  render(<SlideView scene={scene} width={360} />);

  const point = screen.getByText('מבוא ל-Python 3');
  expect(point).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
  expect(findAncestorStyle(point, 'flexDirection').flexDirection).toBe('row-reverse');
  expect(findAncestorStyle(point, 'direction').direction).toBe('ltr');
});

describe.each([80, 133, 361, 1210])('at a width of %d on Android', (width) => {
  const PIXEL_RATIO = 2.625;
  const scene = buildScene({ subheading: 'Shade' });
  const { frame, fontSize } = findTextBox(scene, 'subheading');

  function renderSubheading() {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(PIXEL_RATIO);
    render(<SlideView scene={scene} width={width} />);
    const text = screen.getByText('Shade');
    return {
      roundedFontSize: Math.ceil(text.props.style.fontSize * PIXEL_RATIO) / PIXEL_RATIO,
      boxStyle: findAncestorStyle(text, 'transform'),
    };
  }

  afterEach(() => jest.restoreAllMocks());

  it("keeps the scene's ratio of line width to font size", () => {
    const { roundedFontSize, boxStyle } = renderSubheading();

    expect(boxStyle.width / roundedFontSize).toBeCloseTo(frame.width / fontSize);
  });

  it("draws the text at the slide's scale", () => {
    const { roundedFontSize, boxStyle } = renderSubheading();

    expect(roundedFontSize * boxStyle.transform[0].scale).toBeCloseTo(
      (fontSize * width) / SLIDE_WIDTH
    );
  });
});

import { screen } from '@testing-library/react-native';

import { buildSlide } from '@/testing/builders';
import { pressButton } from '@/testing/renderApp';
import { renderEditor, typeText } from '@/testing/renderEditor';

const STATISTIC = { layout: 'bigStat', statValue: '30%', uncheckedClaims: ['statistic'] };
const QUOTE = {
  layout: 'quote',
  quoteText: 'Plant',
  quoteAuthor: 'Ann',
  uncheckedClaims: ['quote'],
};

jest.useFakeTimers();

it.each([
  ['Check this figure', STATISTIC],
  ['Check this quote', QUOTE],
])('shows "%s" in the editor and in the strip', async (label, fields) => {
  await renderEditor({ slides: [buildSlide(fields)] });

  expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: `Slide 1, ${label}` })).toBeOnTheScreen();
});

it('stores "Looks right"', async () => {
  const { loadStoredDocument } = await renderEditor({ slides: [buildSlide(STATISTIC)] });

  await pressButton('Looks right');

  expect((await loadStoredDocument()).slides[0].uncheckedClaims).toEqual([]);
  expect(screen.queryByText('1 thing to check')).toBeNull();
});

it('restores the mark on Undo', async () => {
  await renderEditor({ slides: [buildSlide(STATISTIC)] });
  await pressButton('Looks right');

  await pressButton('Undo');

  expect(screen.getByText('1 thing to check')).toBeOnTheScreen();
});

it('removes the mark when the figure is edited', async () => {
  await renderEditor({ slides: [buildSlide(STATISTIC)] });

  await typeText('Figure', '31%');
  await pressButton('Done');

  expect(screen.queryByText('Check this figure')).toBeNull();
});

it('leads from the list to the slide', async () => {
  await renderEditor({ slides: [buildSlide(QUOTE), buildSlide({ heading: 'Up by [00]%' })] });
  await pressButton('2 things to check');

  await pressButton('Slide 2: Fill in the blank');

  expect(screen.getByText('Slide 2 of 2')).toBeOnTheScreen();
});

it('does not block Export', async () => {
  await renderEditor({ slides: [buildSlide(STATISTIC)], billingState: 'pro' });

  await pressButton('Export');

  expect(await screen.findByText('Your .pptx is ready')).toBeOnTheScreen();
});

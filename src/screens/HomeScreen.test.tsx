import { act, screen } from '@testing-library/react-native';

import { changeText, pressButton, pressControl, renderApp, renderHome } from '@/testing/renderApp';
import { createTestServices } from '@/testing/testServices';

jest.useFakeTimers();

it('shows the typed topic on the title slide', async () => {
  await renderHome();

  await changeText('Topic', 'Quarterly\r\nsales review');

  expect(screen.getByRole('img')).toHaveTextContent('Quarterly sales review');
});

it('fills the topic field from an example', async () => {
  await renderHome();

  await pressButton('How volcanoes work');

  expect(screen.getByLabelText('Topic')).toHaveDisplayValue('How volcanoes work');
});

it.each([
  ['   ', 'Your topic needs at least 3 characters.'],
  ['a'.repeat(201), 'Shorten your topic to 200 characters.'],
])('disables Generate with the reason for invalid topic %#', async (topic, expectedReason) => {
  await renderHome();

  await changeText('Topic', topic);

  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

it('disables Generate with a banner while offline', async () => {
  const services = await renderHome();
  await changeText('Topic', 'How volcanoes work');

  await act(async () => services.network.setOnline(false));

  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  expect(screen.getByText("You're offline — generation needs a connection.")).toBeOnTheScreen();
});

it("defaults to the device's language", async () => {
  const services = await createTestServices();
  services.getDeviceLocales.mockReturnValue([{ languageCode: 'ja' }]);

  await renderApp(services);

  expect(screen.getByRole('button', { name: 'Language, Japanese' })).toBeOnTheScreen();
});

it('selects a language found by its native name', async () => {
  await renderHome();
  await pressButton('Language, English');

  await changeText('Search languages', 'espanol');
  await pressControl('radio', 'Spanish');

  expect(screen.getByLabelText('Language, Spanish')).toBeOnTheScreen();
});

it('hides the screen from screen readers while a sheet covers it', async () => {
  await renderHome();

  await pressButton('Language, English');

  expect(screen.queryByLabelText('Topic')).toBeNull();
});

it('applies a hex colour typed in shorthand', async () => {
  await renderHome();
  await pressButton('Custom colour');

  await changeText('Hex colour', 'f60');
  await pressButton('Apply');

  expect(screen.getByRole('button', { name: 'Custom colour, #FF6600' })).toBeOnTheScreen();
});

it('explains an invalid hex colour', async () => {
  await renderHome();
  await pressButton('Custom colour');

  await changeText('Hex colour', 'orange');
  await pressButton('Apply');

  expect(screen.getByText('Enter a hex colour, such as #FF6600.')).toBeOnTheScreen();
});

it.each([
  ['free', '1 free today'],
  ['pro', '49 left today'],
])('shows the remaining generations of a %s user', async (billingState, expectedLabel) => {
  await renderHome({ billingState, generationsUsed: 1 });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

import { renderAsync, screen } from '@testing-library/react-native';

import { changeText, pressButton } from '@/testing/renderApp';

import { RenameDeckDialog } from './RenameDeckDialog';

async function renderDialog() {
  const handlers = { onRename: jest.fn(), onCancel: jest.fn() };
  await renderAsync(<RenameDeckDialog title="Urban trees" {...handlers} />);
  return handlers;
}

it.each([
  ['surrounding spaces', '  Seed round  pitch ', 'Seed round pitch'],
  ['line breaks and control characters', 'Seed\r\nround\u0000', 'Seed round'],
  ['90 emoji', '🌳'.repeat(90), '🌳'.repeat(90)],
  ['an emoji sequence across the limit', `${'a'.repeat(87)} 👨‍👩‍👧‍👦`, 'a'.repeat(87)],
])('normalizes a title with %s', async (_description, text, expectedTitle) => {
  const { onRename } = await renderDialog();

  await changeText('Deck title', text);
  await pressButton('Save');

  expect(onRename).toHaveBeenCalledWith(expectedTitle);
});

it.each(['', '  \n ', '\u200B\u200F'])('disables Save for the blank title %j', async (text) => {
  await renderDialog();

  await changeText('Deck title', text);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
});

it('warns before it truncates a title', async () => {
  await renderDialog();

  await changeText('Deck title', 'a'.repeat(91));

  expect(screen.getByText('91/90')).toBeOnTheScreen();
  expect(screen.getByText('Only the first 90 characters will be kept.')).toBeOnTheScreen();
});

it('cancels when the title is unchanged', async () => {
  const { onRename, onCancel } = await renderDialog();

  await pressButton('Save');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onRename).not.toHaveBeenCalled();
});

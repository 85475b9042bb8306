import { act, screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';

import { pressButton, renderHome, submitTopic } from '@/testing/renderApp';

jest.useFakeTimers();

let exportFiles;

beforeEach(async () => {
  ({ exportFiles } = await renderHome({ billingState: 'pro' }));
  await submitTopic();
});

async function exportDeck() {
  await pressButton('Export');
  await screen.findByText('Your .pptx is ready');
}

/** Starts an export whose file write is pending, and returns the function that completes it. */
async function startPendingExport() {
  let completeWrite;
  exportFiles.writePptx.mockReturnValue(new Promise((resolve) => (completeWrite = resolve)));
  await pressButton('Export');
  await waitFor(() => expect(exportFiles.writePptx).toHaveBeenCalled());
  return completeWrite;
}

it('shares a file named after the deck', async () => {
  await exportDeck();

  expect(exportFiles.shareFile.mock.calls).toMatchObject([
    [{ fileName: 'Generated heading 1.pptx', format: 'pptx' }],
  ]);
});

it('writes the stored slides into the file', async () => {
  await exportDeck();

  const [, bytes] = exportFiles.writePptx.mock.calls[0];
  expect(strFromU8(unzipSync(bytes)['ppt/slides/slide10.xml'])).toContain('Generated heading 10');
});

it('counts the slides that have been built', async () => {
  await startPendingExport();

  expect(screen.getByRole('progressbar', { name: 'Preparing .pptx' })).toHaveAccessibilityValue({
    now: 100,
  });
});

it('opens no share sheet after Close', async () => {
  const completeWrite = await startPendingExport();

  await pressButton('Close');
  await act(async () => completeWrite({}));

  expect(exportFiles.shareFile).not.toHaveBeenCalled();
});

it.each(['writePptx', 'shareFile'])('recovers on Retry after %s fails', async (methodName) => {
  exportFiles[methodName].mockRejectedValueOnce(new Error('No space left on device'));
  await pressButton('Export');
  await screen.findByText('Export failed');

  await pressButton('Retry');

  expect(await screen.findByText('Your .pptx is ready')).toBeOnTheScreen();
});

it('shares the same file again without rebuilding it', async () => {
  await exportDeck();

  await pressButton('Share again');

  expect(exportFiles.shareFile).toHaveBeenCalledTimes(2);
  expect(exportFiles.writePptx).toHaveBeenCalledTimes(1);
});

it('ignores Share again while the share sheet is open', async () => {
  exportFiles.shareFile.mockReturnValue(new Promise(() => {}));
  await exportDeck();

  await pressButton('Share again');

  expect(exportFiles.shareFile).toHaveBeenCalledTimes(1);
});

it('confirms a save to the device', async () => {
  exportFiles.saveToDevice = jest.fn().mockResolvedValue(true);
  await exportDeck();

  await pressButton('Save to device');

  expect(screen.getByText('Saved to your device.')).toBeOnTheScreen();
});

it('shares the deck as a PDF', async () => {
  await exportDeck();

  await pressButton('Share as PDF');

  await screen.findByText('Your PDF is ready');
  expect(exportFiles.shareFile.mock.lastCall[0].fileName).toBe('Generated heading 1.pdf');
});

it('deletes old exports at launch', () => {
  expect(exportFiles.deleteAllFiles).toHaveBeenCalledTimes(1);
});

import { screen, waitFor } from '@testing-library/react-native';

import { buildSlide } from '@/testing/builders';
import { mountApp, pressButton, pressButtonTwice, renderHome } from '@/testing/renderApp';
import { renderEditor } from '@/testing/renderEditor';

jest.useFakeTimers();

function renderPhotoSlide(photoUri = null) {
  return renderEditor({ slides: [buildSlide({ layout: 'photoSplit', photoUri }), buildSlide()] });
}

async function openPicker(label = 'Choose from gallery') {
  await pressButton(/^(Add|Replace) photo/);
  await pressButton(label);
}

async function replacePhoto() {
  await openPicker();
  await pressButton('Use photo');
}

async function removePhoto() {
  await pressButton('Photo');
  await pressButton('Remove photo');
}

async function deleteSlide() {
  await pressButton('Delete');
  await pressButton('Delete slide');
}

it('disables Photo on a layout without one', async () => {
  await renderEditor();

  expect(screen.getByRole('button', { name: 'Photo' })).toBeDisabled();
});

it('crops the center of the image by default', async () => {
  const { services } = await renderPhotoSlide();

  await replacePhoto();

  expect(services.photos.cropImage).toHaveBeenCalledWith('file:///upright.jpg', {
    originX: 0,
    originY: 875,
    width: 3000,
    height: 2250,
  });
});

it('stores one file, by its relative name, for a double tap on "Use photo"', async () => {
  const { services, loadStoredDocument } = await renderPhotoSlide();
  await openPicker();

  await pressButtonTwice('Use photo');

  const { slides } = await loadStoredDocument();
  expect(await services.photoFiles.listFileNames()).toEqual([slides[0].photoUri]);
});

it('explains a denied camera permission and opens Settings', async () => {
  const { services } = await renderPhotoSlide();
  services.photos.pickImage.mockResolvedValue({ status: 'denied' });
  await openPicker('Take a photo');
  await screen.findByText(/needs the camera to take a photo/);

  await pressButton('Settings');

  expect(services.links.openAppSettings).toHaveBeenCalledTimes(1);
});

it.each(['pickImage', 'decodeImage'])(
  'reports a failure of %s and changes nothing',
  async (name) => {
    const { services, loadStoredDocument } = await renderPhotoSlide('old.jpg');
    services.photos[name].mockRejectedValue(new Error('Unreadable image'));

    await openPicker();

    expect(screen.getByText(/That photo couldn't be opened/)).toBeOnTheScreen();
    expect((await loadStoredDocument()).slides[0].photoUri).toBe('old.jpg');
  }
);

it('keeps the crop open when the file cannot be written', async () => {
  const { services } = await renderPhotoSlide();
  jest.spyOn(services.photoFiles, 'importFile').mockRejectedValue(new Error('No space left'));

  await replacePhoto();

  expect(screen.getByText(/The photo couldn't be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use photo' })).not.toBeBusy();
});

it.each([
  ['replacing it', replacePhoto],
  ['removing it', removePhoto],
  ['deleting its slide', deleteSlide],
])('restores a photo with Undo after %s', async (_, performEdit) => {
  const { services, loadStoredDocument } = await renderPhotoSlide('old.jpg');
  await performEdit();

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Redo' })).toBeEnabled();
  expect((await loadStoredDocument()).slides[0].photoUri).toBe('old.jpg');
  expect(await services.photoFiles.listFileNames()).toContain('old.jpg');
});

it('deletes a replaced photo file when the editor closes', async () => {
  const { services, loadStoredDocument } = await renderPhotoSlide('old.jpg');
  await replacePhoto();

  await pressButton('Back');

  const { photoUri } = (await loadStoredDocument()).slides[0];
  await waitFor(async () => expect(await services.photoFiles.listFileNames()).toEqual([photoUri]));
});

it('keeps a photo file that a duplicated slide still uses', async () => {
  const { services } = await renderPhotoSlide('old.jpg');
  await pressButton('Duplicate');
  await removePhoto();

  await pressButton('Back');

  expect(await services.photoFiles.listFileNames()).toEqual(['old.jpg']);
});

it('deletes temporary photo files at launch', async () => {
  const { photos } = await renderHome();

  await waitFor(() => expect(photos.deleteTemporaryFiles).toHaveBeenCalledTimes(1));
});

describe('after Android destroyed the app during a pick', () => {
  async function restartDuringPick(services) {
    services.photos.pickImage.mockReturnValue(new Promise(() => {}));
    await openPicker('Take a photo');
    await screen.unmountAsync();
    services.photos.getInterruptedPick.mockResolvedValue('file:///camera.jpg');
    await mountApp(services);
  }

  it('continues with the crop', async () => {
    const { services, loadStoredDocument } = await renderPhotoSlide();
    await restartDuringPick(services);

    await pressButton('Use photo');

    expect(services.photos.decodeImage).toHaveBeenCalledWith('file:///camera.jpg');
    expect((await loadStoredDocument()).slides[0].photoUri).toMatch(/\.jpg$/);
  });

  it('retains the temporary file of that pick', async () => {
    const { services } = await renderPhotoSlide();
    services.photos.deleteTemporaryFiles.mockClear();

    await restartDuringPick(services);
    await screen.findByRole('button', { name: 'Use photo' });

    expect(services.photos.deleteTemporaryFiles).not.toHaveBeenCalled();
  });
});

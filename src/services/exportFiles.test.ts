import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createExportFileService } from './exportFiles';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PPTX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.presentationml.presentation';

const exportFiles = createExportFileService('android');

function writeSampleFile(bytes = [1, 2, 3]) {
  return exportFiles.writePptx('100% growth #1.pptx', Uint8Array.from(bytes));
}

async function readBytes(uri) {
  return [...(await new File(uri).bytes())];
}

describe('writePptx', () => {
  it('retains URI delimiters in the file name', async () => {
    const file = await writeSampleFile();

    expect(new File(file.uri).name).toBe('100% growth #1.pptx');
  });

  it('writes two exports of the same name to separate files', async () => {
    const firstFile = await writeSampleFile([1, 2, 3]);

    const secondFile = await writeSampleFile([4]);

    expect(await readBytes(firstFile.uri)).toEqual([1, 2, 3]);
    expect(await readBytes(secondFile.uri)).toEqual([4]);
  });
});

describe('writePdf', () => {
  beforeEach(() => {
    printToFileAsync.mockResolvedValue({ base64: btoa('%PDF') });
  });

  it('prints 16:9 pages', async () => {
    await exportFiles.writePdf('Pitch.pdf', '<html></html>');

    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 960, height: 540 });
  });

  it('ignores the system font scale', async () => {
    await exportFiles.writePdf('Pitch.pdf', '<html></html>');

    expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
  });

  it('writes the printed bytes', async () => {
    const { uri } = await exportFiles.writePdf('Pitch.pdf', '<html></html>');

    expect(await new File(uri).text()).toBe('%PDF');
  });
});

describe('shareFile', () => {
  it.each([
    ['pptx', PPTX_MIME_TYPE],
    ['pdf', 'application/pdf'],
  ])('declares the MIME type of a %s file', async (format, expectedMimeType) => {
    await exportFiles.shareFile({ uri: 'file:///export', format });

    expect(shareAsync.mock.lastCall[1].mimeType).toBe(expectedMimeType);
  });
});

describe('saveToDevice', () => {
  it('is absent on iOS', () => {
    expect(createExportFileService('ios').saveToDevice).toBeUndefined();
  });

  it('copies the file into the picked directory', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);

    await exportFiles.saveToDevice(await writeSampleFile([7, 8]));

    expect(await readBytes(Paths.document.list()[0].uri)).toEqual([7, 8]);
  });

  it('returns false when the picker is cancelled', async () => {
    const cancellation = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(cancellation);

    expect(await exportFiles.saveToDevice(await writeSampleFile())).toBe(false);
  });
});

describe('deleteAllFiles', () => {
  it('removes earlier exports', async () => {
    const file = await writeSampleFile();

    await exportFiles.deleteAllFiles();

    expect(new File(file.uri).exists).toBe(false);
  });
});

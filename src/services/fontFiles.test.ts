import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { readBundledFontFile } from './fontFiles';

it("returns the content of the asset's local file as base64", async () => {
  const fontFile = new File(Paths.cache, 'Arimo_700Bold.ttf');
  fontFile.create();
  fontFile.write('font tables');
  jest
    .spyOn(Asset, 'fromModule')
    .mockReturnValue({ downloadAsync: async () => ({ localUri: fontFile.uri }) });

  expect(await readBundledFontFile('Arimo_700Bold')).toBe(btoa('font tables'));
});

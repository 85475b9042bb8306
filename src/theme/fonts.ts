import { Arimo_400Regular } from '@expo-google-fonts/arimo/400Regular';
import { Arimo_700Bold } from '@expo-google-fonts/arimo/700Bold';
import { DancingScript_700Bold } from '@expo-google-fonts/dancing-script/700Bold';
import { Gelasio_400Regular } from '@expo-google-fonts/gelasio/400Regular';
import { Gelasio_400Regular_Italic } from '@expo-google-fonts/gelasio/400Regular_Italic';
import { Gelasio_700Bold } from '@expo-google-fonts/gelasio/700Bold';
import { Tinos_400Regular } from '@expo-google-fonts/tinos/400Regular';
import { Tinos_400Regular_Italic } from '@expo-google-fonts/tinos/400Regular_Italic';
import { Tinos_700Bold } from '@expo-google-fonts/tinos/700Bold';

/** The bundled font files. Each key is the `fontFamily` under which the file is loaded. */
export const fontAssets = {
  Arimo_400Regular,
  Arimo_700Bold,
  DancingScript_700Bold,
  Gelasio_400Regular,
  Gelasio_400Regular_Italic,
  Gelasio_700Bold,
  Tinos_400Regular,
  Tinos_400Regular_Italic,
  Tinos_700Bold,
};

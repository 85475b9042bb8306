import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { TitleBar } from '@/components/ui/TitleBar';
import { usePhotoStore } from '@/hooks/editor/useEditorStores';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import type { RootScreenProps } from '@/navigation/routes';

import { PhotoCropper } from './PhotoCropper';

/** Covers the editor. It is not a `Modal`, which iOS cannot present while the picker is closing. */
export function CropScreen(): ReactElement {
  const navigation = useNavigation<RootScreenProps<'Editor'>['navigation']>();
  const { step, confirmCrop, cancelPhoto } = usePhotoStore((state) => state);
  useHardwareBack(true, cancelPhoto);

  // Dragging the photo from the left edge must not close the editor.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <View collapsable={false} onAccessibilityEscape={cancelPhoto} style={StyleSheet.absoluteFill}>
      <Screen>
        <TitleBar prefix="Crop your" emphasis="photo" />
        {'image' in step ? (
          <PhotoCropper
            image={step.image}
            isSaving={step.name === 'saving'}
            onConfirm={confirmCrop}
            onCancel={cancelPhoto}
          />
        ) : (
          <Spinner label="Opening photo" />
        )}
      </Screen>
    </View>
  );
}

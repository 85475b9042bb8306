import Check from 'lucide-react-native/icons/check';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { Crop } from '@/deck/photoCrop';
import { useCropGesture } from '@/hooks/editor/useCropGesture';
import { useContentWidth } from '@/hooks/useContentWidth';
import type { UprightImage } from '@/services/photos';

import { CropArea } from './CropArea';

const ZOOM_FACTOR = 1.25;

interface Props {
  image: UprightImage;
  isSaving: boolean;
  onConfirm: (crop: Crop) => void;
  onCancel: () => void;
}

export function PhotoCropper({ image, isSaving, onConfirm, onCancel }: Props): ReactElement {
  const frameWidth = useContentWidth();
  const cropGesture = useCropGesture(image, frameWidth);
  const { getCrop, zoomImage } = cropGesture;

  return (
    <>
      <CropArea uri={image.uri} frameWidth={frameWidth} cropGesture={cropGesture} />
      <ActionBar>
        <View style={styles.row}>
          <IconButton icon={ZoomOut} label="Zoom out" onPress={() => zoomImage(1 / ZOOM_FACTOR)} />
          <AppText variant="caption" color="secondaryText" align="center" style={styles.hint}>
            Drag to move, pinch to zoom
          </AppText>
          <IconButton icon={ZoomIn} label="Zoom in" onPress={() => zoomImage(ZOOM_FACTOR)} />
        </View>
        <View style={styles.row}>
          <Button
            variant="secondary"
            label="Cancel"
            disabled={isSaving}
            onPress={onCancel}
            style={styles.button}
          />
          <Button
            label="Use photo"
            icon={Check}
            isLoading={isSaving}
            onPress={() => onConfirm(getCrop())}
            style={styles.button}
          />
        </View>
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  hint: { flex: 1, alignSelf: 'center' },
  button: { flex: 1 },
});

import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useCurrentScenes } from '@/hooks/editor/useCurrentScenes';
import { usePanelStore, useTextStore } from '@/hooks/editor/useEditorStores';
import { MIN_TOUCH_SIZE } from '@/theme';

import { FrameButton } from './FrameButton';
import { SlideTextButtons } from './SlideTextButtons';
import { extendFrame } from './touchFrames';

interface Props {
  scale: number;
  isSwiping: SharedValue<boolean>;
}

/** Makes the current slide's text, photo and footer title pressable. */
export function SlideTouchLayer({ scale, isSwiping }: Props): ReactElement {
  const scenes = useCurrentScenes();
  const requestFocus = useTextStore((state) => state.requestFocus);
  const openPanel = usePanelStore((state) => state.openPanel);
  const { photo, textBoxes } = scenes.scene;
  const footerTitle = textBoxes.find((box) => box.field === 'deckTitle');
  const boxFrames = textBoxes.map((box) => box.frame);

  function handlePress(action: () => void): void {
    if (!isSwiping.get()) action();
  }

  return (
    <>
      <SlideTextButtons
        scenes={scenes}
        scale={scale}
        onPress={(target) => handlePress(() => requestFocus(target))}
      />
      {photo && (
        <FrameButton
          label={`${photo.uri ? 'Replace' : 'Add'} photo: ${photo.altText}`}
          frame={photo.frame}
          scale={scale}
          onPress={() => handlePress(() => openPanel('photo'))}
        />
      )}
      {footerTitle && (
        <FrameButton
          label="Edit deck title"
          frame={extendFrame(footerTitle.frame, boxFrames, MIN_TOUCH_SIZE / scale)}
          scale={scale}
          onPress={() => handlePress(() => openPanel('rename'))}
        />
      )}
    </>
  );
}

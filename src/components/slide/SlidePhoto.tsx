import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScenePhoto } from '@/scene/types';

import { getFrameStyle } from './slideStyles';
import { SlideText } from './SlideText';

interface Props {
  photo: ScenePhoto;
  scale: number;
  sourceUri?: string;
  isPresenting: boolean;
}

export function SlidePhoto({ photo, scale, sourceUri, isPresenting }: Props): ReactElement {
  const { backgroundHex, iconFrame, iconHex, label } = photo.placeholder;
  const frameStyle = {
    ...getFrameStyle(photo.frame, scale),
    borderRadius: photo.cornerRadius * scale,
  };

  if (sourceUri) {
    return (
      <View style={[frameStyle, styles.clip]}>
        <Image
          source={{ uri: sourceUri }}
          recyclingKey={sourceUri}
          contentFit="cover"
          accessibilityLabel={photo.altText}
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }

  if (isPresenting) return <View style={[frameStyle, { backgroundColor: photo.blockColor.hex }]} />;

  return (
    <>
      <View style={[frameStyle, { backgroundColor: backgroundHex }]} />
      <View style={getFrameStyle(iconFrame, scale)}>
        <ImagePlus size={iconFrame.width * scale} color={iconHex} strokeWidth={1.5} />
      </View>
      <SlideText text={label} scale={scale} />
    </>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
});

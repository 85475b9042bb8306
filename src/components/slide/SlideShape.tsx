import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { formatSvgPath } from '@/scene/quoteMark';
import { PATH_SIZE, type SceneShape } from '@/scene/types';

import { SlideFill } from './SlideFill';
import { getFrameStyle } from './slideStyles';

interface Props {
  shape: SceneShape;
  scale: number;
}

export const SlideShape = memo(function SlideShape({ shape, scale }: Props): ReactElement {
  const width = shape.frame.width * scale;
  const height = shape.frame.height * scale;
  const frameStyle = { ...getFrameStyle(shape.frame, scale), opacity: shape.opacity };

  switch (shape.type) {
    case 'rectangle': {
      const borderRadius = shape.cornerRadius * scale;
      const opacity = shape.opacity * getHairlineCoverage(Math.min(width, height));
      return (
        <SlideFill
          fill={shape.fill}
          style={[frameStyle, styles.rectangle, { borderRadius, opacity }]}
        />
      );
    }
    case 'circle':
      return <SlideFill fill={shape.fill} style={[frameStyle, { borderRadius: width / 2 }]} />;
    case 'ring': {
      const strokeWidth = shape.strokeWidth * scale;
      const ringStyle = {
        borderRadius: width / 2,
        borderWidth: Math.max(strokeWidth, StyleSheet.hairlineWidth),
        borderColor: shape.color.hex,
        opacity: shape.opacity * getHairlineCoverage(strokeWidth),
      };
      return <View style={[frameStyle, ringStyle]} />;
    }
    case 'quoteMark':
      return (
        <View style={frameStyle}>
          <Svg
            width={width}
            height={height}
            viewBox={`0 0 ${PATH_SIZE} ${PATH_SIZE}`}
            preserveAspectRatio="none">
            <Path d={formatSvgPath(shape.path)} fill={shape.color.hex} />
          </Svg>
        </View>
      );
  }
});

/** Layout rounds a line thinner than a pixel to nothing, so it is drawn as a fainter hairline. */
function getHairlineCoverage(thickness: number): number {
  return Math.min(1, thickness / StyleSheet.hairlineWidth);
}

const styles = StyleSheet.create({
  rectangle: { minWidth: StyleSheet.hairlineWidth, minHeight: StyleSheet.hairlineWidth },
});

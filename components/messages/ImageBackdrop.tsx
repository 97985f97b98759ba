import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

export interface ImageSize {
  width: number;
  height: number;
}

/**
 * White behind an image with `contentFit="contain"`, so that a transparent plot is legible in dark
 * mode. `viewBox` scales the same way. The inset keeps it from showing around an opaque image.
 */
export function ImageBackdrop({ width, height }: ImageSize): ReactElement {
  return (
    <View aria-hidden testID="image-backdrop" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Rect
          x={width * 0.005}
          y={height * 0.005}
          width={width * 0.99}
          height={height * 0.99}
          fill="white"
        />
      </Svg>
    </View>
  );
}

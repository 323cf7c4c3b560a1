import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { ViewerProps } from './ViewerProps';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
/**
 * The image is decoded at this multiple of the view's size, which keeps detail for zooming.
 * Android crashes on a bitmap of over 100 MB, such as a 48-megapixel photo at full resolution.
 */
const DECODE_SCALE = 2;

/** Zooms with a pinch or a double tap, and pans while it is zoomed. */
export function ImageViewer({ uri, label, onFailure }: ViewerProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function clampTransform(scale: number, x: number, y: number) {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Keeps the image point under (`focalX`, `focalY`) in place. */
  function computeZoom(targetScale: number, focalX: number, focalY: number) {
    'worklet';
    const current = transform.get();
    const scale = clamp(targetScale, 1, MAX_SCALE);
    const ratio = scale / current.scale;
    const x = (focalX - width / 2) * (1 - ratio) + current.x * ratio;
    const y = (focalY - height / 2) * (1 - ratio) + current.y * ratio;
    return clampTransform(scale, x, y);
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    transform.set(computeZoom(transform.get().scale * scaleChange, focalX, focalY));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { scale, x, y } = transform.get();
    transform.set(clampTransform(scale, x + changeX, y + changeY));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const targetScale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(computeZoom(targetScale, x, y)));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.frame} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <Animated.View style={[styles.zoomLayer, animatedStyle]}>
          <View style={styles.decodeLayer}>
            <Image
              accessible
              accessibilityLabel={label}
              source={{ uri }}
              contentFit="contain"
              cachePolicy="none"
              onError={() => onFailure('damaged')}
              style={styles.image}
            />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  zoomLayer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  image: { flex: 1 },
  decodeLayer: {
    width: `${DECODE_SCALE * 100}%`,
    height: `${DECODE_SCALE * 100}%`,
    transformOrigin: 'left top',
    transform: [{ scale: 1 / DECODE_SCALE }],
  },
});

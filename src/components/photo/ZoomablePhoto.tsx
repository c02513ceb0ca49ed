import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { NO_ZOOM, panZoom, scaleZoom } from '../../domain/photoZoom';
import type { ReplyPhoto } from '../../stores/replyPhotos';
import { durations } from '../../theme';
import { PhotoImage } from './PhotoImage';

const DOUBLE_TAP_SCALE = 2.5;
const IS_ANDROID = Platform.OS === 'android';

type Props = {
  photo: ReplyPhoto;
  label: string;
  frame: { width: number; height: number };
  /** While zoomed, a drag pans the photo. Otherwise it is left to the pager. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
};

export function ZoomablePhoto({ photo, label, frame, isZoomed, onZoomChange }: Props) {
  const zoom = useSharedValue(NO_ZOOM);

  const pinch = Gesture.Pinch()
    .onTouchesDown(({ numberOfTouches }, stateManager) => {
      // Android's pager intercepts as soon as one finger moves sideways, which cancels the pinch.
      if (IS_ANDROID && numberOfTouches === 2) stateManager.activate();
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, frame));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, frame));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const target = isZoomed ? NO_ZOOM : scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, frame);
      zoom.set(withTiming(target, { duration: durations.medium }));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View accessible role="img" aria-label={label} style={[styles.frame, frame]}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <PhotoImage photo={photo} variant="full" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { PhotoImage } from "@/components/common/PhotoImage";
import { usePhotoUri } from "@/hooks/usePhotoUri";

const DEFAULT_ZOOM_SCALE = 2.5;
const MAX_SCALE = 5;

export function ZoomablePhoto({
  photo,
  label,
  width,
  height,
  isZoomed,
  onZoomChange,
}) {
  const uriQuery = usePhotoUri(photo.filePath);
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const fitScale = Math.min(width / photo.width, height / photo.height);
  const fittedWidth = photo.width * fitScale;
  const fittedHeight = photo.height * fitScale;

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
    } else if (scale.get() === 1) {
      offset.set({ x: 0, y: 0 });
      scale.set(withTiming(DEFAULT_ZOOM_SCALE));
    }
  }, [isZoomed, offset, scale]);

  function clampOffset({ x, y }) {
    "worklet";
    const maxX = Math.max(0, (fittedWidth * scale.get() - width) / 2);
    const maxY = Math.max(0, (fittedHeight * scale.get() - height) / 2);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = clampOffset(offset.get());
      offset.set({ x: x + changeX, y: y + changeY });
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => scheduleOnRN(onZoomChange, !isZoomed));

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get());
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }],
    };
  });

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}
      touchAction={isZoomed ? "none" : "pan-x"}
    >
      <View collapsable={false} style={[styles.page, { width, height }]}>
        <Animated.View style={[styles.photo, zoomStyle]}>
          <PhotoImage
            uriQuery={uriQuery}
            label={label}
            contentFit="contain"
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: "hidden" },
  photo: { flex: 1, pointerEvents: "none" },
});

import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 12;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 900;

interface SwipeDownViewProps {
  backgroundColor: string;
  /** Called with `true` when a swipe starts, and with `false` once the content is back at the top. */
  onSwipingChange: (isSwiping: boolean) => void;
  onDismiss: () => void;
  children: ReactNode;
}

/** Content that follows a finger downwards, and is dismissed by a long or fast swipe. */
export function SwipeDownView({
  backgroundColor,
  onSwipingChange,
  onDismiss,
  children,
}: SwipeDownViewProps): ReactElement {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  const panGesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onStart(() => scheduleOnRN(onSwipingChange, true))
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      } else {
        offset.set(withTiming(0, undefined, () => scheduleOnRN(onSwipingChange, false)));
      }
    });

  return (
    <GestureHandlerRootView style={[styles.container, { backgroundColor }]}>
      <GestureDetector gesture={panGesture}>
        <Animated.View style={[styles.container, animatedStyle]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
});

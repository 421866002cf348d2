import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Directions, Gesture, GestureDetector, type FlingGesture } from 'react-native-gesture-handler';

/** A swipe left calls `onSwipe(1)` for the next month, and a swipe right calls `onSwipe(-1)`. */
export function MonthSwipeArea({
  onSwipe,
  children,
}: PropsWithChildren<{ onSwipe: (monthCount: number) => void }>): ReactNode {
  const createFling = (direction: Directions, monthCount: number): FlingGesture =>
    Gesture.Fling()
      .direction(direction)
      .runOnJS(true)
      .onStart(() => onSwipe(monthCount));

  return (
    <GestureDetector
      touchAction="pan-y"
      gesture={Gesture.Race(createFling(Directions.LEFT, 1), createFling(Directions.RIGHT, -1))}
    >
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';

import { playSelectionHaptic } from '../../utils/haptics';

const HORIZONTAL_THRESHOLD = 6;
const VERTICAL_THRESHOLD = 10;
const LONG_PRESS_MS = 200;

interface Scrub {
  gesture: ComposedGesture;
  /** Relative to the view that detects `gesture`; null while nothing touches it. */
  touchX: number | null;
}

/** Starts on a sideways drag or a long press, and leaves a vertical drag to the scroll view. */
export function useScrubGesture(): Scrub {
  const [touchX, setTouchX] = useState<number | null>(null);

  const gesture = useMemo(() => {
    const createPan = (): PanGesture =>
      Gesture.Pan()
        .runOnJS(true)
        .onStart(({ x }) => {
          playSelectionHaptic();
          setTouchX(x);
        })
        .onUpdate(({ x }) => setTouchX(x))
        .onEnd(() => setTouchX(null));

    return Gesture.Race(
      createPan()
        .activeOffsetX([-HORIZONTAL_THRESHOLD, HORIZONTAL_THRESHOLD])
        .failOffsetY([-VERTICAL_THRESHOLD, VERTICAL_THRESHOLD]),
      createPan().activateAfterLongPress(LONG_PRESS_MS),
    );
  }, []);

  return { gesture, touchX };
}

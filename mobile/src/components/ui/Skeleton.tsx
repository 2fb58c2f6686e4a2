import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** Pulses the `SkeletonBlock`s inside it, and is announced as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return;
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={animatedStyle}
    >
      {children}
    </Animated.View>
  );
}

/** `className` gives the size. */
export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`rounded-small bg-surface-muted ${className}`} />;
}

/** The outline of a station row: monogram, two lines and a price. */
export function SkeletonRow(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <SkeletonBlock className="size-10" />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-4 w-1/2" />
        <SkeletonBlock className="h-3 w-3/4" />
      </View>
      <SkeletonBlock className="h-6 w-14" />
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SkeletonBlock } from '../ui/Skeleton';

/** The outline of a `SeriesChart`, at its height, for use inside a `Skeleton`. */
export function ChartSkeleton(): ReactElement {
  return (
    <View className="gap-3">
      <SkeletonBlock className="h-[161px]" />
      <View className="flex-row gap-8">
        <SkeletonBlock className="h-10 flex-1" />
        <SkeletonBlock className="h-10 flex-1" />
        <SkeletonBlock className="h-10 flex-1" />
      </View>
    </View>
  );
}

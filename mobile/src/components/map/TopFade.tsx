import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';

/** Fades the map out behind the status bar and the controls, which pins would make unreadable. */
export function TopFade({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0" style={{ height }}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="top-fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.96} />
            <Stop offset="0.7" stopColor={colors.background} stopOpacity={0.8} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#top-fade)" />
      </Svg>
    </View>
  );
}

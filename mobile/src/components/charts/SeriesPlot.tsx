import { memo, useId, type ReactElement } from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
  type PathProps,
} from 'react-native-svg';
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { Area } from 'victory-native/lib/components/victory-primitives/area';

import { useTheme } from '../../theme/ThemeProvider';
import { buildVertices, type ChartScale, type ChartShape } from '../../utils/chartGeometry';
import type { DailySeries, DayPrice } from '../../utils/dailySeries';

/** Replaces Victory's path, which passes accessibility props that react-native-svg does not support. */
function DecorativePath({ d, style }: { d?: string; style?: PathProps }): ReactElement {
  return <Path d={d} {...style} />;
}

interface SeriesPlotProps {
  series: DailySeries;
  lastPoint: DayPrice;
  shape: ChartShape;
  scale: ChartScale;
}

/** The grid, the line and its gradient. Memoized, since its parent renders at each finger move. */
export const SeriesPlot = memo(function SeriesPlot({
  series,
  lastPoint,
  shape,
  scale,
}: SeriesPlotProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const { width, height, padding, axis, toX, toY } = scale;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x2={0} y2={height}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.32} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {axis.ticksMilli.map((tick) => (
        <Line
          key={tick}
          x1={padding}
          x2={width - padding}
          y1={toY(tick)}
          y2={toY(tick)}
          stroke={colors.border}
        />
      ))}
      <VictoryArea
        standalone={false}
        groupComponent={<G />}
        dataComponent={<Area pathComponent={<DecorativePath />} />}
        width={width}
        height={height}
        padding={padding}
        domain={{ x: [0, series.pricesMilli.length - 1], y: [axis.minMilli, axis.maxMilli] }}
        data={buildVertices(series.pricesMilli, shape)}
        interpolation={shape === 'line' ? 'monotoneX' : 'linear'}
        style={{
          data: {
            fill: `url(#${gradientId})`,
            stroke: colors.accent,
            strokeWidth: 2,
            strokeLinecap: 'round',
            strokeLinejoin: 'round',
          },
        }}
      />
      <Circle
        cx={toX(lastPoint.dayIndex)}
        cy={toY(lastPoint.priceMilli)}
        r={5}
        fill={colors.accent}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
});

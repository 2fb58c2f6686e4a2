import { toEuros } from '@centilitre/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsLargeText } from '../../theme/layout';
import { buildPriceAxis, createChartScale, type ChartShape } from '../../utils/chartGeometry';
import { getSeriesDate, type DailySeries, type SeriesSummary } from '../../utils/dailySeries';
import { AppText } from '../ui/AppText';
import { DateAxisLabels, PriceAxisLabels } from './ChartAxes';
import { ChartCursor } from './ChartCursor';
import { SeriesPlot } from './SeriesPlot';
import { useScrubGesture } from './useScrubGesture';

const PLOT_HEIGHT = 140;

function SummaryFigures({ summary }: { summary: SeriesSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const isLargeText = useIsLargeText();
  const figures = [
    { label: t('statistics.chart.minimum'), priceMilli: summary.minMilli },
    { label: t('statistics.chart.average'), priceMilli: summary.averageMilli },
    { label: t('statistics.chart.maximum'), priceMilli: summary.maxMilli },
  ];
  return (
    <View className={`mt-3 ${isLargeText ? 'gap-1' : 'flex-row'}`}>
      {figures.map(({ label, priceMilli }) => (
        <View
          key={label}
          className={isLargeText ? 'flex-row items-baseline justify-between' : 'flex-1'}
        >
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
          <AppText variant="bodyStrong" isTabular>
            {formatPrice(toEuros(priceMilli))}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface SeriesChartProps {
  /** Starts the spoken summary, as in "Diesel history". */
  subject: string;
  series: DailySeries;
  summary: SeriesSummary;
  shape: ChartShape;
}

/** A price over time, with its minimum, average and maximum. A screen reader hears one summary. */
export function SeriesChart({ subject, series, summary, shape }: SeriesChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDatePattern, formatPrice } = useFormatter();
  const { gesture, touchX } = useScrubGesture();
  const [width, setWidth] = useState(0);
  const scale = useMemo(
    () =>
      createChartScale(
        { width, height: PLOT_HEIGHT },
        series.pricesMilli.length,
        buildPriceAxis(summary.minMilli, summary.maxMilli),
      ),
    [width, series, summary],
  );

  const formatMilli = (priceMilli: number): string => formatPrice(toEuros(priceMilli));
  const formatDay = (dayIndex: number): string =>
    formatDatePattern(getSeriesDate(series, dayIndex), 'D MMMM YYYY');
  const spokenSummary = t('statistics.chart.summary', {
    count: summary.pointCount,
    subject,
    firstDate: formatDay(summary.first.dayIndex),
    firstPrice: formatMilli(summary.first.priceMilli),
    lastDate: formatDay(summary.last.dayIndex),
    lastPrice: formatMilli(summary.last.priceMilli),
    minimum: formatMilli(summary.minMilli),
    average: formatMilli(summary.averageMilli),
    maximum: formatMilli(summary.maxMilli),
  });

  return (
    <View accessible role="img" aria-label={spokenSummary}>
      <View className="-ml-1.5 mt-2 flex-row">
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            testID="chart-plot"
            collapsable={false}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={{ flex: 1, height: PLOT_HEIGHT }}
          >
            {width > 0 && (
              <SeriesPlot series={series} lastPoint={summary.last} shape={shape} scale={scale} />
            )}
            {touchX !== null && (
              <ChartCursor series={series} dayIndex={scale.toDayIndex(touchX)} scale={scale} />
            )}
          </View>
        </GestureDetector>
        <PriceAxisLabels axis={scale.axis} />
      </View>
      <DateAxisLabels series={series} />
      {summary.pointCount > 1 && <SummaryFigures summary={summary} />}
    </View>
  );
}

/** `steps`: a price holds for its whole day. `line`: a curve joins the days. */
export type ChartShape = 'steps' | 'line';

export interface PriceAxis {
  minMilli: number;
  maxMilli: number;
  /** From the highest to the lowest. */
  ticksMilli: number[];
}

/** `x` is a day index and `y` a price in thousandths of a euro; null interrupts the line. */
interface ChartVertex {
  x: number;
  y: number | null;
}

/** Whole cents, so that labels need two decimals and a tiny variation does not fill the chart. */
const TICK_STEPS_MILLI = [10, 20, 50, 100, 200, 500, 1000];
const LARGEST_TICK_STEP_MILLI = 2000;
const MAX_INTERVAL_COUNT = 4;
const BASELINE_CLEARANCE_MILLI = 4;

/** Returns round ticks that enclose the prices, with the lowest price clear of the baseline. */
export function buildPriceAxis(lowestMilli: number, highestMilli: number): PriceAxis {
  const getBottom = (step: number): number =>
    Math.floor((lowestMilli - BASELINE_CLEARANCE_MILLI) / step) * step;
  const countIntervals = (step: number): number =>
    Math.max(2, Math.ceil((highestMilli - getBottom(step)) / step));

  const step =
    TICK_STEPS_MILLI.find((candidate) => countIntervals(candidate) <= MAX_INTERVAL_COUNT) ??
    LARGEST_TICK_STEP_MILLI;
  const intervalCount = countIntervals(step);
  const maxMilli = getBottom(step) + intervalCount * step;
  return {
    minMilli: getBottom(step),
    maxMilli,
    ticksMilli: Array.from({ length: intervalCount + 1 }, (_, index) => maxMilli - index * step),
  };
}

/** A step spans half a day on each side, so that a day between two gaps is still drawn. */
export function buildVertices(pricesMilli: (number | null)[], shape: ChartShape): ChartVertex[] {
  if (shape === 'line') return pricesMilli.map((y, x) => ({ x, y }));
  const lastIndex = pricesMilli.length - 1;
  return pricesMilli.flatMap((y, dayIndex) => [
    { x: Math.max(dayIndex - 0.5, 0), y },
    { x: Math.min(dayIndex + 0.5, lastIndex), y },
  ]);
}

export interface ChartScale {
  width: number;
  height: number;
  /** The room around the plot for the stroke and the dot. */
  padding: number;
  axis: PriceAxis;
  toX: (dayIndex: number) => number;
  toY: (priceMilli: number) => number;
  /** Returns the day nearest to `x`, which may lie outside the chart. */
  toDayIndex: (x: number) => number;
}

const PLOT_PADDING = 7;

/** `dayCount` must be at least 2. */
export function createChartScale(
  { width, height }: { width: number; height: number },
  dayCount: number,
  axis: PriceAxis,
): ChartScale {
  const dayWidth = (width - 2 * PLOT_PADDING) / (dayCount - 1);
  const milliHeight = (height - 2 * PLOT_PADDING) / (axis.maxMilli - axis.minMilli);
  return {
    width,
    height,
    padding: PLOT_PADDING,
    axis,
    toX: (dayIndex) => PLOT_PADDING + dayIndex * dayWidth,
    toY: (priceMilli) => PLOT_PADDING + (axis.maxMilli - priceMilli) * milliHeight,
    toDayIndex: (x) =>
      Math.min(Math.max(Math.round((x - PLOT_PADDING) / dayWidth), 0), dayCount - 1),
  };
}

import { HISTORY_RETENTION_DAYS, toEuros } from '@centilitre/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { FuelAverages } from '../../store/seriesCacheStore';
import { useIsLargeText } from '../../theme/layout';
import {
  getSeriesDate,
  summarizeSeries,
  takeLastDays,
  trimLeadingGap,
  type DailySeries,
} from '../../utils/dailySeries';
import { SeriesChart } from '../charts/SeriesChart';
import { PriceText } from '../prices/PriceText';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StatusMessage } from '../ui/StatusMessage';
import { useWeeklyChange } from './useWeeklyChange';

const RANGES_IN_DAYS = [30, 90, HISTORY_RETENTION_DAYS];
const DEFAULT_RANGE_IN_DAYS = 90;
const MIN_CHART_DAY_COUNT = 7;

function WeeklyChangeBadge({ series }: { series: DailySeries }): ReactElement {
  const { t } = useTranslation();
  const change = useWeeklyChange(series);
  if (!change) return <Badge label={t('statistics.change.unknown')} />;
  return (
    <View accessible aria-label={change.spokenText} className="max-w-full">
      <Badge
        icon={change.icon}
        tone={change.tone}
        label={t('statistics.change.badge', { change: change.text })}
      />
    </View>
  );
}

function TrendHeadline({ fuel, series, stationCount }: FuelAverages): ReactElement {
  const { t } = useTranslation();
  const { formatCount, formatFuel } = useFormatter();
  const averageMilli = series.pricesMilli.at(-1) ?? null;
  const source =
    averageMilli === null
      ? t('statistics.noAverage')
      : t('statistics.stationCount', { count: stationCount, countText: formatCount(stationCount) });
  return (
    <View>
      <AppText variant="captionStrong" color="textSecondary">
        {`${formatFuel(fuel)} · ${source}`}
      </AppText>
      {averageMilli !== null && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <PriceText euros={toEuros(averageMilli)} variant="title" />
          <WeeklyChangeBadge series={series} />
        </View>
      )}
    </View>
  );
}

export function TrendCard({ averages }: { averages: FuelAverages }): ReactElement {
  const { t } = useTranslation();
  const { formatDatePattern, formatFuel } = useFormatter();
  const isLargeText = useIsLargeText();
  const [dayCount, setDayCount] = useState(DEFAULT_RANGE_IN_DAYS);
  const series = useMemo(
    () => takeLastDays(trimLeadingGap(averages.series, MIN_CHART_DAY_COUNT), dayCount),
    [averages, dayCount],
  );
  const summary = useMemo(() => summarizeSeries(series), [series]);
  const rangeOptions = RANGES_IN_DAYS.map((count) => {
    if (count === HISTORY_RETENTION_DAYS)
      return { value: count, label: t('statistics.range.year') };
    const label = t('statistics.range.days', { count });
    const shortLabel = t('statistics.range.shortDays', { count });
    return { value: count, label: isLargeText ? shortLabel : label, accessibilityLabel: label };
  });

  return (
    <Card className="gap-3 p-4">
      <TrendHeadline {...averages} />
      {summary ? (
        <SeriesChart
          subject={t('statistics.subject', { fuel: formatFuel(averages.fuel) })}
          series={series}
          summary={summary}
          shape="line"
        />
      ) : (
        <StatusMessage
          icon={ChartLine}
          tone="neutral"
          title={t('station.history.emptyTitle')}
          message={t('station.history.emptyMessage', { count: dayCount })}
        />
      )}
      {summary && series.pricesMilli.length < dayCount && (
        <AppText variant="caption" color="textSecondary">
          {t('statistics.availableSince', {
            date: formatDatePattern(getSeriesDate(series, summary.first.dayIndex), 'D MMMM YYYY'),
          })}
        </AppText>
      )}
      <SegmentedControl
        label={t('statistics.range.label')}
        options={rangeOptions}
        value={dayCount}
        onChange={setDayCount}
      />
    </Card>
  );
}

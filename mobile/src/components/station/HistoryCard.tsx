import { toEuros, type FuelCode } from '@centilitre/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useScreenDownload, type DownloadStatus } from '../../hooks/useScreenDownload';
import { useNow } from '../../store/clockStore';
import { useCachedHistory } from '../../store/seriesCacheStore';
import { defineHistoryDownload } from '../../sync/seriesDownloads';
import { useIsLargeText } from '../../theme/layout';
import {
  getSeriesDate,
  summarizeSeries,
  takeLastDays,
  type DailySeries,
} from '../../utils/dailySeries';
import { ChartSkeleton } from '../charts/ChartSkeleton';
import { SeriesChart } from '../charts/SeriesChart';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Skeleton } from '../ui/Skeleton';
import { StatusMessage } from '../ui/StatusMessage';

const RANGES_IN_DAYS = [7, 30, 90];
const DEFAULT_RANGE_IN_DAYS = 30;

interface HistoryChartProps {
  fuel: FuelCode;
  fullSeries: DailySeries;
  dayCount: number;
}

function HistoryChart({ fuel, fullSeries, dayCount }: HistoryChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDatePattern, formatFuel, formatPrice } = useFormatter();
  const series = useMemo(() => takeLastDays(fullSeries, dayCount), [fullSeries, dayCount]);
  const summary = useMemo(() => summarizeSeries(series), [series]);
  if (!summary) {
    return (
      <StatusMessage
        icon={ChartLine}
        tone="neutral"
        title={t('station.history.emptyTitle')}
        message={t('station.history.emptyMessage', { count: dayCount })}
      />
    );
  }

  const note =
    summary.pointCount === 1
      ? t('station.history.singlePoint', {
          price: formatPrice(toEuros(summary.last.priceMilli)),
          date: formatDatePattern(getSeriesDate(series, summary.last.dayIndex), 'D MMMM'),
        })
      : summary.hasGap && t('station.history.gaps');
  const subject = t('station.history.subject', { fuel: formatFuel(fuel) });
  return (
    <>
      <SeriesChart subject={subject} series={series} summary={summary} shape="steps" />
      {note !== false && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
    </>
  );
}

function MissingHistory({ failure, isLoading, retry }: DownloadStatus): ReactElement {
  const { t } = useTranslation();
  if (failure === null) {
    return (
      <Skeleton>
        <ChartSkeleton />
      </Skeleton>
    );
  }
  return (
    <StatusMessage
      icon={failure === 'offline' ? WifiOff : CloudAlert}
      tone="warning"
      title={t('station.history.unavailableTitle')}
      message={t(
        failure === 'offline'
          ? 'station.history.offlineMessage'
          : 'common.download.unavailableMessage',
      )}
    >
      <Button label={t('common.retry')} variant="secondary" isLoading={isLoading} onPress={retry} />
    </StatusMessage>
  );
}

interface HistoryCardProps {
  stationId: string;
  fuel: FuelCode;
}

export function HistoryCard({ stationId, fuel }: HistoryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatFuel, formatInstant } = useFormatter();
  const now = useNow();
  const isLargeText = useIsLargeText();
  const [dayCount, setDayCount] = useState(DEFAULT_RANGE_IN_DAYS);
  const history = useCachedHistory(stationId, fuel);
  const download = useScreenDownload(
    useMemo(() => defineHistoryDownload(stationId, fuel), [stationId, fuel]),
  );

  return (
    <Card className="gap-3 p-4 pt-3">
      <View className={`gap-2 ${isLargeText ? '' : 'flex-row items-center justify-between'}`}>
        <View>
          <AppText role="heading" variant="bodyStrong">
            {t('station.history.title')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`${formatFuel(fuel)}, ${t('common.priceUnit')}`}
          </AppText>
        </View>
        {history && (
          <SegmentedControl
            label={t('statistics.range.label')}
            options={RANGES_IN_DAYS.map((count) => ({
              value: count,
              label: t('statistics.range.shortDays', { count }),
              accessibilityLabel: t('statistics.range.days', { count }),
            }))}
            value={dayCount}
            onChange={setDayCount}
          />
        )}
      </View>
      {history && download.failure !== null && (
        <Badge
          icon={WifiOff}
          tone="warning"
          label={t('station.history.cached', {
            from: formatInstant('from', history.fetchedAt, now),
          })}
          className="self-start"
        />
      )}
      {history ? (
        <HistoryChart fuel={fuel} fullSeries={history.series} dayCount={dayCount} />
      ) : (
        <MissingHistory {...download} />
      )}
    </Card>
  );
}

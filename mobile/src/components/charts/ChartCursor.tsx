import { toEuros } from '@centilitre/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../store/clockStore';
import type { ChartScale } from '../../utils/chartGeometry';
import { getSeriesDate, type DailySeries } from '../../utils/dailySeries';
import { AppText } from '../ui/AppText';

interface ChartCursorProps {
  series: DailySeries;
  dayIndex: number;
  scale: ChartScale;
}

/** Marks the day under the finger. Its label sits above the chart, where no finger hides it. */
export function ChartCursor({ series, dayIndex, scale }: ChartCursorProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatter();
  const now = useNow();
  const priceMilli = series.pricesMilli[dayIndex] ?? null;
  const x = scale.toX(dayIndex);
  const price =
    priceMilli === null
      ? t('statistics.chart.noPrice')
      : `${formatPrice(toEuros(priceMilli))}\u00a0${t('common.priceUnit')}`;

  return (
    <View className="pointer-events-none absolute inset-0">
      <View className="absolute inset-y-0 w-px bg-text-secondary" style={{ left: x - 0.5 }} />
      {priceMilli !== null && (
        <View
          className="absolute -ml-2 -mt-2 size-4 rounded-full border-2 border-surface bg-accent"
          style={{ left: x, top: scale.toY(priceMilli) }}
        />
      )}
      <View className="absolute inset-x-0 bottom-full -mb-1.5 flex-row">
        <View style={{ flexGrow: x }} />
        <View className="shrink rounded-small bg-text-primary px-2.5 py-1">
          <AppText variant="captionStrong" color="surface" isTabular>
            {`${formatDate(getSeriesDate(series, dayIndex), now)} · ${price}`}
          </AppText>
        </View>
        <View style={{ flexGrow: scale.width - x }} />
      </View>
    </View>
  );
}

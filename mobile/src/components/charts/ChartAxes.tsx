import { formatDecimal, toEuros, toParisDate } from '@centilitre/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../store/clockStore';
import type { PriceAxis } from '../../utils/chartGeometry';
import { getSeriesDate, type DailySeries } from '../../utils/dailySeries';
import { AppText } from '../ui/AppText';

/** In days. A longer series is labelled by month. */
const MAX_DAY_LABEL_RANGE = 180;

/** Each label is twice the plot's padding in height, which centres it on its grid line. */
export function PriceAxisLabels({ axis }: { axis: PriceAxis }): ReactElement {
  const { locale } = useFormatter();
  return (
    <View className="w-7 items-end justify-between">
      {axis.ticksMilli.map((tick) => (
        <AppText
          key={tick}
          variant="micro"
          color="textSecondary"
          isTabular
          className="leading-[14px]"
        >
          {formatDecimal(toEuros(tick), 2, locale)}
        </AppText>
      ))}
    </View>
  );
}

/** The first, middle and last days. A cached series ends on its own date, not on "today". */
export function DateAxisLabels({ series }: { series: DailySeries }): ReactElement {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatter();
  const today = toParisDate(useNow());
  const lastIndex = series.pricesMilli.length - 1;
  const pattern = series.pricesMilli.length > MAX_DAY_LABEL_RANGE ? 'MMM YYYY' : 'D MMM';
  const labels = [
    { dayIndex: 0, alignmentClass: 'text-left' },
    { dayIndex: Math.round(lastIndex / 2), alignmentClass: 'text-center' },
    { dayIndex: lastIndex, alignmentClass: 'text-right' },
  ];
  return (
    <View className="mr-7 flex-row pr-1.5">
      {labels.map(({ dayIndex, alignmentClass }) => {
        const date = getSeriesDate(series, dayIndex);
        return (
          <AppText
            key={alignmentClass}
            variant="micro"
            color="textSecondary"
            className={`flex-1 ${alignmentClass}`}
          >
            {date === today ? t('statistics.chart.today') : formatDatePattern(date, pattern)}
          </AppText>
        );
      })}
    </View>
  );
}

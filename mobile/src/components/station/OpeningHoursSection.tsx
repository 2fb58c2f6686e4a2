import { addDays, toParisTime, type DayHours, type Station } from '@centilitre/domain';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../store/clockStore';
import { useIsLargeText } from '../../theme/layout';
import { isStationInactive } from '../../utils/stationState';
import { AppText } from '../ui/AppText';
import { Card, Divider, SectionTitle } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

function DayRow({ dayHours }: { dayHours: DayHours }): ReactElement {
  const { t } = useTranslation();
  const { formatDatePattern } = useFormatter();
  const today = toParisTime(useNow());
  const isLargeText = useIsLargeText();
  const { day, closed, ranges } = dayHours;
  const isToday = day === today.dayOfWeek;
  const dayName = formatDatePattern(addDays(today.date, day - today.dayOfWeek), 'dddd');

  const rangeTexts = ranges.map(({ open, close }) => {
    if (open === '00:00' && close === '24:00') return t('station.hours.allDay');
    if (close === '24:00') return t('station.hours.untilMidnight', { open });
    return t(close < open ? 'station.hours.overnight' : 'station.hours.range', { open, close });
  });
  const hasRanges = rangeTexts.length > 0;
  const lines = hasRanges ? rangeTexts : [t(`station.hours.${closed ? 'closed' : 'unknownDay'}`)];
  const variant = isToday ? 'label' : 'detail';
  const idleColor = hasRanges ? 'textPrimary' : 'textSecondary';

  return (
    <View
      accessible
      aria-label={[dayName, isToday && t('station.hours.today'), ...lines]
        .filter(Boolean)
        .join(', ')}
      className={`rounded-button px-3 py-2 ${isLargeText ? '' : 'flex-row gap-x-3'} ${isToday ? 'bg-accent-container' : 'bg-transparent'}`}
    >
      <AppText variant={variant} color={isToday ? 'accent' : 'textPrimary'} className="capitalize">
        {dayName}
      </AppText>
      <View className={isLargeText ? '' : 'flex-1 flex-row flex-wrap justify-end gap-x-3'}>
        {lines.map((line) => (
          <AppText key={line} variant={variant} color={isToday ? 'accent' : idleColor} isTabular>
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export function OpeningHoursSection({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation();
  const isInactive = isStationInactive(station, useNow());
  const { is24h, hours } = station;
  const hasHours = hours.length > 0;
  return (
    <>
      <SectionTitle title={t(isInactive ? 'station.hours.usualTitle' : 'station.hours.title')} />
      <Card className="p-1">
        <View className="px-3">
          {is24h && (
            <ListRow
              icon={CreditCard}
              label={t('station.hours.pump24h')}
              description={t('station.hours.pump24hDescription')}
            />
          )}
          {!is24h && !hasHours && (
            <ListRow
              icon={Clock}
              label={t('common.opening.unknown')}
              description={t('station.hours.unknownDescription')}
            />
          )}
          {is24h && hasHours && (
            <>
              <Divider />
              <AppText variant="captionStrong" color="textSecondary" className="pb-1 pt-3">
                {t('station.hours.shop')}
              </AppText>
            </>
          )}
        </View>
        {hours.map((dayHours) => (
          <DayRow key={dayHours.day} dayHours={dayHours} />
        ))}
      </Card>
    </>
  );
}

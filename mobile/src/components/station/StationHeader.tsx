import {
  computeDistanceKm,
  getOpeningState,
  getStationSubtitle,
  getStationTitle,
  toParisTime,
  type Station,
} from '@centilitre/domain';
import Road from 'lucide-react-native/icons/road';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useCenter, useChosenCenter } from '../../store/centerStore';
import { useNow } from '../../store/clockStore';
import { useIsLargeText } from '../../theme/layout';
import { formatAddressUnderTitle } from '../../utils/stationAddress';
import { isStationInactive } from '../../utils/stationState';
import { BrandMonogram } from '../prices/BrandMonogram';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';

const OPENING_TONES = { open: 'success', closed: 'danger', unknown: 'neutral' } as const;

function OpeningBadge({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation();
  const { formatOpening } = useFormatter();
  const now = useNow();
  if (station.delistedAt !== null) return <Badge label={t('station.delisted.badge')} />;

  const opening = formatOpening(station, now);
  if (isStationInactive(station, now)) return <Badge label={opening} tone="danger" />;

  const state = getOpeningState(station, toParisTime(now));
  const stateLabel = t(`common.opening.${state}`);
  const hasNextChange = !station.is24h && opening !== stateLabel;
  return (
    <Badge
      label={hasNextChange ? `${stateLabel} · ${opening}` : opening}
      tone={OPENING_TONES[state]}
    />
  );
}

function DistanceText({ station }: { station: Station }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const center = useCenter();
  const chosenCenter = useChosenCenter();
  if (!center) return null;

  const distance = formatDistance(computeDistanceKm(center, station));
  return (
    <AppText variant="caption" color="textSecondary" className="shrink">
      {chosenCenter
        ? t('station.distance.fromCenter', { distance, center: chosenCenter.label })
        : t('station.distance.fromPosition', { distance })}
    </AppText>
  );
}

export function StationHeader({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const subtitle = getStationSubtitle(station);
  return (
    <View className="gap-2.5">
      <View className={isLargeText ? 'gap-2' : 'flex-row items-center gap-3'}>
        <BrandMonogram brand={station.brand} size={48} />
        <View className={isLargeText ? '' : 'flex-1'}>
          <AppText role="heading" variant={isLargeText ? 'price' : 'heading'}>
            {getStationTitle(station)}
          </AppText>
          {subtitle !== null && (
            <AppText variant="captionStrong" color="textSecondary">
              {subtitle}
            </AppText>
          )}
          <AppText selectable variant="caption" color="textSecondary">
            {formatAddressUnderTitle(station)}
          </AppText>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
        <OpeningBadge station={station} />
        {station.isMotorway && <Badge label={t('station.motorway')} tone="accent" icon={Road} />}
        <DistanceText station={station} />
      </View>
    </View>
  );
}

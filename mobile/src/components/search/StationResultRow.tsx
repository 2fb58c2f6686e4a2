import {
  computeDistanceKm,
  getStationTitle,
  type Offer,
  type StationResult,
} from '@centilitre/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useStationOffer } from '../../hooks/useOffers';
import { useCenter } from '../../store/centerStore';
import { useStation } from '../../store/snapshotStore';
import { useIsLargeText } from '../../theme/layout';
import { BrandMonogram } from '../prices/BrandMonogram';
import { OfferPrice } from '../prices/OfferPrice';
import { AppText } from '../ui/AppText';

function ResultPrice({ offer }: { offer: Offer }): ReactElement {
  const { formatFuel } = useFormatter();
  const isLargeText = useIsLargeText();
  const { status, fuelPrice } = offer;
  return (
    <View className={isLargeText ? 'flex-row flex-wrap items-center gap-x-2' : 'items-end'}>
      <OfferPrice offer={offer} />
      {fuelPrice && status !== 'closed' && (
        <AppText variant="caption" color="textSecondary">
          {formatFuel(fuelPrice.fuel)}
        </AppText>
      )}
    </View>
  );
}

interface StationResultRowProps {
  result: StationResult;
  onPress: () => void;
}

/** Shows the price of the selected fuel, when the station sells it. */
export function StationResultRow({ result, onPress }: StationResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const isLargeText = useIsLargeText();
  const center = useCenter();
  // A recent search can outlive its station.
  const station = useStation(result.stationId);
  const offer = useStationOffer(station);
  const title = station ? getStationTitle(station) : result.label;
  const distance = center && formatDistance(computeDistanceKm(center, result));
  const street = station?.address !== title && station?.address;

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`min-h-14 gap-x-2 gap-y-1 py-2.5 active:opacity-70 ${isLargeText ? 'flex-col' : 'flex-row items-center'}`}
    >
      <View className={`flex-row items-center gap-3 ${isLargeText ? '' : 'flex-1'}`}>
        {!isLargeText && <BrandMonogram brand={station?.brand ?? null} />}
        <View className="flex-1">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {[distance, station?.city].filter(Boolean).join(' · ')}
          </AppText>
          {street ? (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={isLargeText ? undefined : 1}
            >
              {street}
            </AppText>
          ) : null}
          {(offer?.status === 'stale' || offer?.status === 'outlier') && (
            <AppText variant="caption" color="warning">
              {t('search.priceWarning', { status: t(`common.status.${offer.status}`) })}
            </AppText>
          )}
        </View>
      </View>
      {offer && <ResultPrice offer={offer} />}
    </Pressable>
  );
}

import { findNearestOffers, type BoundingBox, type Station } from '@centilitre/domain';
import Fuel from 'lucide-react-native/icons/fuel';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useOffers, useUnfilteredOffers } from '../../hooks/useOffers';
import { getBoundsCenter } from '../../map/viewport';
import { listOffersInBounds } from '../../map/visibleOffers';
import { useRuntime } from '../../runtime/RuntimeProvider';
import { useNow } from '../../store/clockStore';
import { clearFilters } from '../../store/filtersStore';
import { useSelectedFuel } from '../../store/selectedFuelStore';
import { NoticeCard } from './NoticeCard';

interface EmptyViewCardProps {
  bounds: BoundingBox;
  /** The grey pins in view. */
  offerCount: number;
  onShowStation: (station: Station) => void;
}

/** Says why no eligible price is in view, and offers a way to one. */
export function EmptyViewCard({
  bounds,
  offerCount,
  onShowStation,
}: EmptyViewCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatFuel } = useFormatter();
  const runtime = useRuntime();
  const fuel = formatFuel(useSelectedFuel());
  const now = useNow();
  const offers = useOffers();
  const hiddenCount = listOffersInBounds(useUnfilteredOffers(), bounds).length - offerCount;

  if (hiddenCount > 0) {
    return (
      <NoticeCard
        icon={SlidersHorizontal}
        title={t('map.empty.filteredTitle', { count: hiddenCount })}
        action={{ label: t('map.empty.clearFilters'), onPress: () => clearFilters(runtime) }}
      />
    );
  }

  const nearest = findNearestOffers(offers, getBoundsCenter(bounds), now).nearestEligible;
  return (
    <NoticeCard
      icon={Fuel}
      title={offerCount > 0 ? t('map.empty.noPriceTitle') : t('map.empty.noStationTitle', { fuel })}
      action={
        nearest && {
          label: t('map.empty.showNearest'),
          onPress: () => onShowStation(nearest.station),
        }
      }
    />
  );
}

import { getPriceStatus, getStationTitle, type FuelCode, type Station } from '@centilitre/domain';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../services/ServicesContext';
import { useNow } from '../../store/clockStore';
import { formatAddressUnderTitle } from '../../utils/stationAddress';
import { isStationInactive } from '../../utils/stationState';
import { IconButton } from '../ui/IconButton';
import { showToast } from '../ui/toast';

const STATION_LINK_PREFIX = 'centilitre://station/';

interface ShareButtonProps {
  station: Station;
  fuel: FuelCode | null;
}

/** Shares the station's address, its link, and the price of `fuel` when that is current. */
export function ShareButton({ station, fuel }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatFuel, formatPrice } = useFormatter();
  const { links } = useServices();
  const now = useNow();

  function describePrice(): string | null {
    const fuelPrice = fuel && station.prices[fuel];
    if (!fuelPrice?.price || isStationInactive(station, now)) return null;
    if (getPriceStatus(fuelPrice, now) !== 'current') return null;
    return t('station.sharedPrice', {
      fuel: formatFuel(fuelPrice.fuel),
      price: formatPrice(fuelPrice.price),
    });
  }

  function shareStation(): void {
    const lines = [
      `${getStationTitle(station)}, ${formatAddressUnderTitle(station)}`,
      describePrice(),
      STATION_LINK_PREFIX + station.id,
    ];
    links
      .shareText(lines.filter(Boolean).join('\n'))
      .catch(() => showToast({ message: t('station.shareFailed'), tone: 'danger' }));
  }

  return <IconButton icon={Share2} label={t('station.share')} onPress={shareStation} />;
}

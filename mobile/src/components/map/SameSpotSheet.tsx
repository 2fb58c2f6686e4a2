import { getStationTitle, toEuros, type Offer } from '@centilitre/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useAreFuelsCombined } from '../../hooks/useOffers';
import { formatAddressUnderTitle } from '../../utils/stationAddress';
import { BrandMonogram } from '../prices/BrandMonogram';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface SameSpotSheetProps {
  isOpen: boolean;
  offers: Offer[];
  onSelect: (stationId: string) => void;
  onClose: () => void;
}

/** Lists the stations that no zoom level separates. */
export function SameSpotSheet({
  isOpen,
  offers,
  onSelect,
  onClose,
}: SameSpotSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatFuel, formatPrice } = useFormatter();
  const areFuelsCombined = useAreFuelsCombined();

  function describeOffer({ status, priceMilli, fuelPrice }: Offer): string {
    if (status !== 'eligible') return t(`common.status.${status}`);
    const fuelName = areFuelsCombined && fuelPrice ? `${formatFuel(fuelPrice.fuel)} ` : '';
    return `${fuelName}${formatPrice(toEuros(priceMilli ?? 0))}\u00a0${t('common.priceUnit')}`;
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('map.sameSpot', { count: offers.length })}>
      {offers.map((offer) => (
        <ListRow
          key={offer.station.id}
          leading={<BrandMonogram brand={offer.station.brand} />}
          label={getStationTitle(offer.station)}
          description={formatAddressUnderTitle(offer.station)}
          value={describeOffer(offer)}
          onPress={() => {
            onSelect(offer.station.id);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}

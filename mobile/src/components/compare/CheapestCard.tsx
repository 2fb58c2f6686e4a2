import type { Comparison, NearbyOffer } from '@centilitre/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFavorite } from '../../store/favoritesStore';
import { OfferSummary } from '../prices/OfferSummary';
import { Badge } from '../ui/Badge';
import { Card, Divider } from '../ui/Card';
import { SavingNote } from './SavingNote';

interface CheapestCardProps {
  offer: NearbyOffer;
  comparison: Comparison;
}

export function CheapestCard({ offer, comparison }: CheapestCardProps): ReactElement {
  const { t } = useTranslation();
  const isFavorite = useFavorite(offer.station.id) !== undefined;
  return (
    <Card className="mt-2 gap-2.5 border-[1.5px] border-success p-3">
      <Badge label={t('common.cheapest')} tone="success" icon={ArrowDown} className="self-start" />
      <OfferSummary
        offer={offer}
        distanceKm={offer.distanceKm}
        priceColor="success"
        isFeatured
        isFavorite={isFavorite}
      />
      {comparison.ranked.length > 0 && (
        <>
          <Divider />
          <SavingNote comparison={comparison} />
        </>
      )}
    </Card>
  );
}

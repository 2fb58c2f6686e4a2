import { computeDistanceKm, type Offer, type PriceTier } from '@centilitre/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { CheapestScope } from '../../map/visibleOffers';
import { useCenter } from '../../store/centerStore';
import { usePreference } from '../../store/preferencesStore';
import { useIsLargeText } from '../../theme/layout';
import { DirectionsButton } from '../directions/DirectionsButton';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { OfferSummary, TIER_COLORS } from '../prices/OfferSummary';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { FloatingCard } from './FloatingCard';

/** Below this height, in unscaled points, the full card would leave too little map. */
const MIN_EXPANDED_SCREEN_HEIGHT = 640;

interface OfferCardProps {
  offer: Offer;
  /** Where the offer is the cheapest, if anywhere. */
  cheapestScope: CheapestScope | null;
  /** The colour of its pin; null for a grey one. */
  tier: PriceTier | null;
  /** Null while the card shows the cheapest station because none is selected. */
  onDeselect: (() => void) | null;
}

function RankBadge({
  cheapestScope,
  tier,
}: Pick<OfferCardProps, 'cheapestScope' | 'tier'>): ReactElement {
  const { t } = useTranslation();
  const radiusKm = usePreference('radiusKm');
  const isLargeText = useIsLargeText();
  if (cheapestScope !== null) {
    const label = t(`map.card.cheapest.${cheapestScope}`, { radiusKm });
    return <Badge tone="success" icon={isLargeText ? undefined : ArrowDown} label={label} />;
  }
  if (tier !== null) return <Badge tone={TIER_COLORS[tier]} label={t(`map.card.${tier}`)} />;
  return <Badge label={t('map.card.unranked')} />;
}

export function OfferCard({
  offer,
  cheapestScope,
  tier,
  onDeselect,
}: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  const center = useCenter();
  const isLargeText = useIsLargeText();
  const { height, fontScale } = useWindowDimensions();
  const [isExpandedByUser, setIsExpandedByUser] = useState<boolean | null>(null);
  const isExpanded =
    onDeselect !== null || (isExpandedByUser ?? height / fontScale >= MIN_EXPANDED_SCREEN_HEIGHT);

  const priceTier = cheapestScope === null ? tier : 'low';
  const headerAction = onDeselect
    ? { icon: X, label: t('common.close'), onPress: onDeselect }
    : {
        icon: isExpanded ? ChevronDown : ChevronUp,
        label: t(isExpanded ? 'map.card.collapse' : 'map.card.expand'),
        onPress: () => setIsExpandedByUser(!isExpanded),
      };
  const header = (
    <View className="flex-row items-center">
      <View aria-live="polite" className="flex-1 items-start">
        <RankBadge cheapestScope={cheapestScope} tier={tier} />
      </View>
      <View className="-my-2.5 -mr-2">
        <IconButton variant="plain" color="textSecondary" {...headerAction} />
      </View>
    </View>
  );
  if (!isExpanded && isLargeText) return <FloatingCard header={header} />;

  const actions = (
    <View className="flex-row items-center gap-2">
      <DirectionsButton station={offer.station} className="flex-1" />
      <FavoriteButton station={offer.station} variant="muted" />
    </View>
  );
  return (
    <FloatingCard header={header} footer={isExpanded && actions}>
      <OfferSummary
        offer={offer}
        distanceKm={center && computeDistanceKm(center, offer.station)}
        priceColor={priceTier === null ? undefined : TIER_COLORS[priceTier]}
        isFeatured={!isLargeText}
      />
    </FloatingCard>
  );
}

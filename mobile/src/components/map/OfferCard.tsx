import { computeDistanceKm, toEuros, type Offer } from '@centilitre/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { OfferRank } from '../../map/visibleOffers';
import { useCenter } from '../../store/centerStore';
import { usePreference } from '../../store/preferencesStore';
import { useIsLargeText } from '../../theme/layout';
import { TONES } from '../../theme/tokens';
import { DirectionsButton } from '../directions/DirectionsButton';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { OfferSummary, TIER_COLORS } from '../prices/OfferSummary';
import { PriceText } from '../prices/PriceText';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/IconButton';
import { FloatingCard } from './FloatingCard';

/** Below this height, in unscaled points, the full card would leave too little map. */
const MIN_EXPANDED_SCREEN_HEIGHT = 640;

interface OfferCardProps extends OfferRank {
  offer: Offer;
  /** Null while the card shows the cheapest station because none is selected. */
  onDeselect: (() => void) | null;
}

function RankLabel({ cheapestScope, tier }: OfferRank): ReactElement {
  const { t } = useTranslation();
  const radiusKm = usePreference('radiusKm');
  const isLargeText = useIsLargeText();
  const isCheapest = cheapestScope !== null;
  const label = isCheapest
    ? t(`map.card.cheapest.${cheapestScope}`, { radiusKm })
    : t(`map.card.${tier ?? 'unranked'}`);
  const tone = tier === null ? 'neutral' : TIER_COLORS[tier];

  if (!isLargeText)
    return <Badge tone={tone} icon={isCheapest ? ArrowDown : undefined} label={label} />;
  return (
    <AppText variant="captionStrong" color={TONES[tone].foreground}>
      {label}
    </AppText>
  );
}

/** All that a collapsed card has room for at a large text size. */
function CheapestPrice({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="captionStrong" color="success">
        {t('common.cheapest')}
      </AppText>
      <PriceText euros={toEuros(offer.priceMilli ?? 0)} variant="label" />
    </>
  );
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

  const isPriceOnly = !isExpanded && isLargeText;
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
        {isPriceOnly ? (
          <CheapestPrice offer={offer} />
        ) : (
          <RankLabel cheapestScope={cheapestScope} tier={tier} />
        )}
      </View>
      <View className="-my-2.5 -mr-2">
        <IconButton variant="plain" color="textSecondary" {...headerAction} />
      </View>
    </View>
  );
  if (isPriceOnly) return <FloatingCard header={header} />;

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
        priceColor={tier === null ? undefined : TIER_COLORS[tier]}
        isFeatured={!isLargeText}
      />
    </FloatingCard>
  );
}

import { formatPrice, FUEL_NAMES, toEuros, type Locale, type Offer } from '@centilitre/domain';

import { buildPointFeature, stringifyFeatures } from './geoJson';
import { MAX_PILL_LABEL_LENGTH } from './pinShapes';

export interface PinLabelOptions {
  locale: Locale;
  /** True while SP95 and E10 are compared together. */
  namesFuel: boolean;
  statusLabels: Record<'closed' | 'outOfStock' | 'outlier', string>;
}

interface PinProperties {
  id: string;
  label: string;
  /** Thousandths of a euro. 0 for an offer that is not eligible, which is grey. */
  price: number;
  shape: 'pill' | 'wide-pill';
}

function formatPinLabel(offer: Offer, options: PinLabelOptions, priceTexts: string[]): string {
  const { status, priceMilli, fuelPrice } = offer;
  if (status !== 'eligible' && status !== 'stale') return options.statusLabels[status];
  if (priceMilli === null || fuelPrice === null) return options.statusLabels.outlier;
  const price = (priceTexts[priceMilli] ??= formatPrice(toEuros(priceMilli), options.locale));
  return options.namesFuel ? `${FUEL_NAMES[options.locale][fuelPrice.fuel]} ${price}` : price;
}

/** Holds nothing that depends on the camera, the selection or the favorites. */
export function buildPinGeoJson(offers: readonly Offer[], options: PinLabelOptions): string {
  // Thousands of pins share a few hundred prices.
  const priceTexts: string[] = [];
  const features = offers.map((offer) => {
    const label = formatPinLabel(offer, options, priceTexts);
    return buildPointFeature<PinProperties>(offer.station, {
      id: offer.station.id,
      label,
      price: offer.status === 'eligible' ? (offer.priceMilli ?? 0) : 0,
      shape: label.length > MAX_PILL_LABEL_LENGTH ? 'wide-pill' : 'pill',
    });
  });
  return stringifyFeatures(features);
}

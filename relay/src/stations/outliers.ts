const MIN_MEDIAN_PRICE_COUNT = 100;
const MIN_PERCENT_OF_MEDIAN = 70;
const MAX_PERCENT_OF_MEDIAN = 175;

/** Returns null when there are too few prices to judge outliers by. */
export function computeReferenceMedian(pricesMilli: ArrayLike<number>): number | null {
  if (pricesMilli.length < MIN_MEDIAN_PRICE_COUNT) return null;
  const sortedPrices = Uint16Array.from(pricesMilli).sort();
  const middleIndex = (sortedPrices.length - 1) / 2;
  return (sortedPrices[Math.floor(middleIndex)]! + sortedPrices[Math.ceil(middleIndex)]!) / 2;
}

export function isOutlierPrice(priceMilli: number, medianMilli: number | null): boolean {
  return (
    medianMilli !== null &&
    (priceMilli * 100 < medianMilli * MIN_PERCENT_OF_MEDIAN ||
      priceMilli * 100 > medianMilli * MAX_PERCENT_OF_MEDIAN)
  );
}

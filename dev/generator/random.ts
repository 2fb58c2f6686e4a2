export interface Random {
  /** Returns a number in [min, max). */
  getNumber: (min: number, max: number) => number;
  /** Returns an integer from `min` to `max` inclusive. */
  getInteger: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  getItem: <Item>(items: readonly Item[]) => Item;
}

/** Returns the value at `index` of the sequence for `seed`, in [0, 1), without computing the rest. */
export function getRandomValueAt(seed: number, index: number): number {
  let hash = Math.imul(seed, 0x85ebca6b) + Math.imul(index, 0x9e3779b9);
  hash = Math.imul(hash ^ (hash >>> 16), 0x21f0aaad);
  hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97);
  return ((hash ^ (hash >>> 15)) >>> 0) / 2 ** 32;
}

export function createRandom(seed: number): Random {
  let index = 0;
  const getNumber = (min: number, max: number): number =>
    min + getRandomValueAt(seed, index++) * (max - min);
  const getInteger = (min: number, max: number): number => Math.floor(getNumber(min, max + 1));
  return {
    getNumber,
    getInteger,
    getBoolean: (probability) => getNumber(0, 1) < probability,
    getItem: (items) => items[getInteger(0, items.length - 1)]!,
  };
}

/** Returns a function that draws an item with a probability proportional to its `weight`. */
export function createWeightedSampler<Item extends { weight: number }>(
  items: readonly Item[],
): (random: Random) => Item {
  let totalWeight = 0;
  const cumulativeWeights = items.map((item) => (totalWeight += item.weight));
  return (random) => {
    const targetWeight = random.getNumber(0, totalWeight);
    return items[cumulativeWeights.findIndex((weight) => weight > targetWeight)]!;
  };
}

/** Returns the `limit` items of highest positive score, best first, without sorting the others. */
export function selectTop<Item>(
  items: readonly Item[],
  limit: number,
  computeScore: (item: Item) => number,
): Item[] {
  const top: { item: Item; score: number }[] = [];
  let thresholdScore = 0;
  for (const item of items) {
    const score = computeScore(item);
    if (score <= thresholdScore) continue;
    const index = top.findIndex((entry) => entry.score < score);
    top.splice(index === -1 ? top.length : index, 0, { item, score });
    if (top.length > limit) top.pop();
    thresholdScore = top[limit - 1]?.score ?? 0;
  }
  return top.map((entry) => entry.item);
}

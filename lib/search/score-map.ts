export type ScoreMap<Item> = Map<Item, number>;

/** Sets the score of `item`, unless it already has a higher one. */
export function keepBestScore<Item>(scores: ScoreMap<Item>, item: Item, score: number): void {
  if (score > (scores.get(item) ?? 0)) {
    scores.set(item, score);
  }
}

/** Returns the items from the highest score down. Equal scores keep their insertion order. */
export function sortByScore<Item>(scores: ScoreMap<Item>): Item[] {
  // Many items share a score, so sorting only the distinct scores keeps the time nearly linear.
  const itemsByScore = new Map<number, Item[]>();
  scores.forEach((score, item) => {
    const items = itemsByScore.get(score) ?? [];
    items.push(item);
    itemsByScore.set(score, items);
  });
  return [...itemsByScore.keys()].sort((a, b) => b - a).flatMap((score) => itemsByScore.get(score) ?? []);
}

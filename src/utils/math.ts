export const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

export function findMinimum<Item>(
  items: Item[],
  computeCost: (item: Item) => number,
): Item | undefined {
  const costs = items.map(computeCost);
  return items[costs.indexOf(Math.min(...costs))];
}

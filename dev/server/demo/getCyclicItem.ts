// Returns the item at `index` modulo the length of `items`.

export function getCyclicItem<Item>(
  items: readonly Item[],
  index: number
): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

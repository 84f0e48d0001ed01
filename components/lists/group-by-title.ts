/** One list section per distinct title, in the order of `items`. */
export function groupByTitle<Item>(items: Item[], getTitle: (item: Item) => string) {
  const itemsByTitle = new Map<string, Item[]>();
  for (const item of items) {
    const title = getTitle(item);
    const sectionItems = itemsByTitle.get(title) ?? [];
    sectionItems.push(item);
    itemsByTitle.set(title, sectionItems);
  }
  return [...itemsByTitle].map(([title, sectionItems]) => ({ title, items: sectionItems }));
}

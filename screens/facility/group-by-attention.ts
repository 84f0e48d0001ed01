import type { ListSection } from '../../components/lists/GroupedList';

export function groupByAttention<Item>(
  items: Item[],
  needsAttention: (item: Item) => boolean,
): ListSection<Item>[] {
  return [
    { title: 'Needs attention', items: items.filter(needsAttention) },
    { title: 'Up to date', items: items.filter(item => !needsAttention(item)) },
  ];
}

/** A drag in progress. `rowHeight` is the height of the dragged row. */
export interface Drag {
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reordered = [...items];
  const movedItems = reordered.splice(fromIndex, 1);
  reordered.splice(toIndex, 0, ...movedItems);
  return reordered;
}

/** Where the row at `fromIndex` lands. It passes another row once it has covered half of it. */
export function findDropIndex(rowHeights: number[], fromIndex: number, offsetY: number): number {
  'worklet';
  const step = offsetY < 0 ? -1 : 1;
  let remainingDistance = Math.abs(offsetY);
  let dropIndex = fromIndex;
  let nextHeight = rowHeights[dropIndex + step];
  while (nextHeight !== undefined && remainingDistance > nextHeight / 2) {
    remainingDistance -= nextHeight;
    dropIndex += step;
    nextHeight = rowHeights[dropIndex + step];
  }
  return dropIndex;
}

/** How far the row at `index` moves to make room for the dragged row. */
export function getRowShift({ fromIndex, toIndex, rowHeight }: Drag, index: number): number {
  'worklet';
  if (index > fromIndex && index <= toIndex) return -rowHeight;
  if (index < fromIndex && index >= toIndex) return rowHeight;
  return 0;
}

import fc from 'fast-check';
import { findDropIndex, getRowShift, moveItem } from './reorder-math';

describe('moveItem', () => {
  it.each([
    [0, 2, 'bcad'],
    [3, 0, 'dabc'],
    [1, 1, 'abcd'],
  ])('moves index %i to index %i', (fromIndex, toIndex, expected) => {
    expect(moveItem([...'abcd'], fromIndex, toIndex).join('')).toBe(expected);
  });
});

describe('findDropIndex', () => {
  const rowHeights = [60, 60, 200, 60];

  it.each([
    ['stays before half of a tall row', 99, 1],
    ['passes a tall row after half of it', 101, 2],
    ['moves up', -31, 0],
    ['stops at the first row', -5000, 0],
    ['stops at the last row', 5000, 3],
  ])('%s', (_, offsetY, expected) => {
    expect(findDropIndex(rowHeights, 1, offsetY)).toBe(expected);
  });
});

describe('getRowShift', () => {
  it('shows every other row at the index that it has after the drop', () => {
    const indexes = [0, 1, 2, 3, 4, 5];
    const indexArbitrary = fc.constantFrom(...indexes);
    fc.assert(
      fc.property(indexArbitrary, indexArbitrary, (fromIndex, toIndex) => {
        const reordered = moveItem(indexes, fromIndex, toIndex);
        for (const index of indexes.filter(other => other !== fromIndex)) {
          const shift = getRowShift({ fromIndex, toIndex, rowHeight: 1 }, index);
          expect(index + shift).toBe(reordered.indexOf(index));
        }
      }),
      { seed: 1 },
    );
  });
});

import fc from 'fast-check';
import { buildStoredItem } from '../../../test/support/template-fixtures';
import { findItemErrors, toItemValues, toTemplateItem, upsertItem } from './item-form';

function buildValues(typedValues, unit = 'F', item = buildStoredItem()) {
  return { ...toItemValues(item, 0, unit), ...typedValues };
}

describe('toTemplateItem', () => {
  it('leaves any untouched limits exactly as they were, in either unit', () => {
    const limitArbitrary = fc.option(
      fc.integer({ min: -4000, max: 50_000 }).map(value => value / 100),
    );
    fc.assert(
      fc.property(
        limitArbitrary,
        limitArbitrary,
        fc.constantFrom('F', 'C'),
        (minTemp, maxTemp, unit) => {
          const item = buildStoredItem({ minTemp, maxTemp });
          expect(toTemplateItem(toItemValues(item, 0, unit))).toEqual(item);
        },
      ),
      { seed: 1, numRuns: 500, examples: [[41, 41.04, 'C']] },
    );
  });

  it.each([
    ['5,5', 'C', 41.9],
    ['−18', 'C', -0.4],
    [' -4 ', 'F', -4],
    ['88.5 F', 'F', 88.5],
    ['0', 'F', 0],
    ['', 'F', null],
  ])('stores %j in °%s as %s', (maxTemp, unit, expected) => {
    expect(toTemplateItem(buildValues({ maxTemp }, unit)).maxTemp).toBe(expected);
  });

  it('drops the limits of an item that is no longer a temperature', () => {
    expect(toTemplateItem(buildValues({ type: 'check' })).maxTemp).toBeNull();
  });
});

describe('findItemErrors', () => {
  it.each([
    ['5,,5', 'Use only one decimal point'],
    ['5 C', 'That is in °C. Enter it in °F'],
    ['1004.7', 'Use a temperature from −40 to 500 °F'],
  ])('names what is wrong with the limit %j', (minTemp, expected) => {
    expect(findItemErrors(buildValues({ minTemp }), 1)).toEqual({ minTemp: expected });
  });

  it('ignores a hidden limit', () => {
    expect(findItemErrors(buildValues({ type: 'photo', minTemp: 'cold' }), 1)).toEqual({});
  });

  it.each(['', '0', '4', '1.5', 'top'])('rejects the position %j among 3 items', position => {
    expect(findItemErrors(buildValues({ position }), 3)).toEqual({
      position: 'Use a whole number from 1 to 3',
    });
  });
});

describe('upsertItem', () => {
  const [first, second] = [buildStoredItem(), buildStoredItem()];

  it('inserts a new item', () => {
    expect(upsertItem([first], second, 1)).toEqual([first, second]);
  });

  it('replaces and moves an existing item', () => {
    const edited = { ...second, label: 'Freezer' };
    expect(upsertItem([first, second], edited, 0)).toEqual([edited, first]);
  });
});

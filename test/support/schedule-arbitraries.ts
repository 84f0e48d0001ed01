import fc from 'fast-check';

/** Every quarter of an hour, as `HH:mm`. */
export const dueTimes = fc
  .nat(24 * 4 - 1)
  .map(quarterIndex => new Date(quarterIndex * 15 * 60_000).toISOString().slice(11, 16));

export function createWeekdaysArbitrary(lengthConstraints) {
  return fc.subarray([0, 1, 2, 3, 4, 5, 6], lengthConstraints);
}

export function createRecurrenceArbitrary(startDates, maxInterval) {
  const createVariant = (type, fields) =>
    fc.record({ type: fc.constant(type), startDate: startDates, ...fields });
  return fc.oneof(
    createVariant('daily'),
    createVariant('weekly', { weekdays: createWeekdaysArbitrary({ minLength: 1 }) }),
    createVariant('monthly', { monthDay: fc.integer({ min: 1, max: 31 }) }),
    createVariant('every_n_days', { interval: fc.integer({ min: 1, max: maxInterval }) }),
    createVariant('once'),
  );
}

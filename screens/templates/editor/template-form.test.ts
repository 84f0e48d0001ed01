import { createTemplateSchema, getFieldErrors } from '@sidetowel/shared';
import fc from 'fast-check';
import { buildStoredTemplate } from '../../../test/support/template-fixtures';
import {
  changeRecurrenceType,
  createBlankValues,
  findCrossFieldErrors,
  toDuplicateValues,
  toSchedule,
  toTemplateFields,
  toTemplateValues,
} from './template-form';

const TODAY = '2027-03-01';

function buildValues(recurrence) {
  const values = toTemplateValues(buildStoredTemplate(), TODAY);
  return { ...values, recurrence: { ...values.recurrence, ...recurrence } };
}

describe('toTemplateFields', () => {
  it('gives back the fields of any template that was opened and not edited', () => {
    const startDate = fc.constantFrom('2026-12-31', TODAY, '2028-02-29');
    const recurrenceArbitrary = fc.oneof(
      fc.record({ startDate, type: fc.constantFrom('daily', 'once') }),
      fc.record({
        startDate,
        type: fc.constant('weekly'),
        weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
      }),
      fc.record({
        startDate,
        type: fc.constant('monthly'),
        monthDay: fc.integer({ min: 1, max: 31 }),
      }),
      fc.record({
        startDate,
        type: fc.constant('every_n_days'),
        interval: fc.integer({ min: 1, max: 730 }),
      }),
    );
    const assigneeArbitrary = fc.oneof(
      fc.record({ defaultRole: fc.constantFrom(null, 'staff', 'manager', 'owner') }),
      fc.record({ defaultAssigneeId: fc.uuid() }),
    );
    fc.assert(
      fc.property(recurrenceArbitrary, assigneeArbitrary, (recurrence, assignee) => {
        const template = buildStoredTemplate({ recurrence, ...assignee });
        const { id, version, archived } = template;
        expect({
          id,
          version,
          archived,
          ...toTemplateFields(toTemplateValues(template, TODAY)),
        }).toEqual(template);
      }),
      { seed: 1 },
    );
  });

  it.each(['', '0', '1.5', 'ten', '731'])(
    'gives the interval %j an error on its field',
    interval => {
      const fields = toTemplateFields(buildValues({ type: 'every_n_days', interval }));
      expect(getFieldErrors(createTemplateSchema, fields)).toEqual({
        'recurrence.interval': 'Use a whole number from 1 to 730',
      });
    },
  );

  it('leaves the locations of a template for equipment to the server', () => {
    expect(toTemplateFields(createBlankValues(TODAY, 'downtown', 'ice-machine'))).toMatchObject({
      category: 'equipment_pm',
      locationIds: [],
      equipmentIds: ['ice-machine'],
    });
  });
});

it('rejects an opening window as long as the gap between tasks', () => {
  expect(findCrossFieldErrors({ ...buildValues(), opensHoursBefore: 24 })).toHaveProperty(
    'opensHoursBefore',
  );
});

it('has no schedule to preview while no weekday is chosen', () => {
  expect(toSchedule(buildValues({ type: 'weekly', weekdays: [] }))).toBeNull();
});

describe('toDuplicateValues', () => {
  const manager = { role: 'manager', locationIds: ['downtown'] };
  const duplicateTemplate = overrides =>
    toDuplicateValues(buildStoredTemplate(overrides), TODAY, manager, ['fryer']);

  it('keeps only the manager’s own locations and equipment', () => {
    expect(
      duplicateTemplate({ locationIds: ['airport', 'downtown'], equipmentIds: ['fryer', 'oven'] }),
    ).toMatchObject({
      locationIds: ['downtown'],
      equipmentIds: ['fryer'],
    });
  });

  it('shortens a title of the maximum length to fit its suffix', () => {
    expect(duplicateTemplate({ title: 'a'.repeat(120) }).title).toBe(`${'a'.repeat(113)} (copy)`);
  });

  it('moves a one-off that has passed to today', () => {
    const { recurrence } = duplicateTemplate({
      recurrence: { type: 'once', startDate: '2027-01-05' },
    });
    expect(recurrence.startDate).toBe(TODAY);
  });

  it('keeps the anchor of every-N-days', () => {
    const { recurrence } = duplicateTemplate({
      recurrence: { type: 'every_n_days', interval: 9, startDate: '2027-01-05' },
    });
    expect(recurrence.startDate).toBe('2027-01-05');
  });
});

describe('changeRecurrenceType', () => {
  const initial = buildValues({ startDate: '2027-01-05' }).recurrence;

  it('replaces a past start date with today', () => {
    expect(changeRecurrenceType(initial, 'once', initial, TODAY).startDate).toBe(TODAY);
  });

  it('restores the start date on a return to the initial type', () => {
    const oneOff = changeRecurrenceType(initial, 'once', initial, TODAY);
    expect(changeRecurrenceType(oneOff, 'daily', initial, TODAY)).toEqual(initial);
  });

  it('keeps a future start date', () => {
    const current = { ...initial, startDate: '2027-04-01' };
    expect(changeRecurrenceType(current, 'once', initial, TODAY).startDate).toBe('2027-04-01');
  });
});

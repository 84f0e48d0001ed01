import { buildStoredLocation } from '../../../test/support/template-fixtures';
import { findNextDate, previewSchedule } from './schedule-preview';

const newYork = buildStoredLocation();
const losAngeles = buildStoredLocation({ timeZone: 'America/Los_Angeles' });

// Monday, March 1.
const MORNING = '2027-03-01T09:00-05:00';
const NOON = '2027-03-01T12:00-05:00';

function buildSchedule(recurrence = {}, dueTime = '10:00') {
  return { recurrence: { type: 'daily', startDate: '2027-03-01', ...recurrence }, dueTime };
}

function buildPrevious(recurrence, dueTime) {
  return { ...buildSchedule(recurrence, dueTime), locationIds: [newYork.id] };
}

function getPreview(options) {
  return previewSchedule({
    schedule: buildSchedule(),
    targets: [newYork],
    now: MORNING,
    ...options,
  });
}

describe('previewSchedule for a new template', () => {
  it('counts 14 daily tasks per target', () => {
    expect(getPreview({ targets: [newYork, newYork, losAngeles] }).taskCount).toBe(42);
  });

  it('leaves out closed days', () => {
    const location = buildStoredLocation({ closedWeekdays: [1], closedDates: ['2027-03-02'] });
    expect(getPreview({ targets: [location] }).dates[0]).toBe('2027-03-03');
  });

  it('gives the first date beyond the window when the window has none', () => {
    const schedule = buildSchedule({ type: 'monthly', monthDay: 31 });
    expect(getPreview({ schedule })).toMatchObject({ dates: ['2027-03-31'], taskCount: 0 });
  });

  it('reports no late start before the due time', () => {
    expect(getPreview().lateStart).toBeNull();
  });

  it('reports a late start by each location’s own clock', () => {
    expect(getPreview({ targets: [newYork, losAngeles], now: NOON }).lateStart).toEqual({
      locations: [newYork],
      skippedLocations: [losAngeles],
      deferredStartDate: '2027-03-02',
    });
  });
});

describe('previewSchedule for an edit', () => {
  it('leaves out today’s task once it is due', () => {
    expect(getPreview({ previous: buildPrevious(), now: NOON })).toMatchObject({
      taskCount: 13,
      lateStart: null,
    });
  });

  it('keeps today’s task when only its new time has passed', () => {
    expect(getPreview({ previous: buildPrevious({}, '15:00'), now: NOON }).taskCount).toBe(14);
  });

  it('keeps March 20 when monthly-20th moves to the 15th on March 19', () => {
    const preview = getPreview({
      previous: buildPrevious({ type: 'monthly', monthDay: 20 }),
      schedule: buildSchedule({ type: 'monthly', monthDay: 15 }),
      now: '2027-03-19T09:00-04:00',
    });
    expect(preview.dates).toEqual(['2027-03-20']);
  });

  it('defers every-N-days by a whole interval for an added location', () => {
    const recurrence = { type: 'every_n_days', interval: 3 };
    const { lateStart } = getPreview({
      previous: buildPrevious(recurrence),
      schedule: buildSchedule(recurrence),
      targets: [newYork, buildStoredLocation()],
      now: NOON,
    });
    expect(lateStart.deferredStartDate).toBe('2027-03-04');
  });
});

describe('findNextDate', () => {
  it.each([
    [{ type: 'every_n_days', interval: 730 }, '2029-02-28'],
    [{ type: 'daily', startDate: '2031-01-01' }, '2031-01-01'],
    [{ type: 'once' }, null],
  ])('finds the date of %j from March 2', (recurrence, expected) => {
    expect(findNextDate(buildSchedule(recurrence), newYork, '2027-03-02')).toBe(expected);
  });
});

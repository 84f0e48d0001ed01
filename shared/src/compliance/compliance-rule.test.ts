import {
  createComplianceCounts,
  getCompliancePercent,
  getTaskComplianceCounts,
  rankLocations,
  sumComplianceCounts,
} from './compliance-rule';

const buildCounts = values => createComplianceCounts(name => values[name] ?? 0);

describe('getCompliancePercent', () => {
  test.each([
    ['is null without tasks', {}, null],
    ['divides done by done, overdue and missed', { onTime: 2, overdue: 1, missed: 1 }, 50],
    ['rounds to the nearest whole percent', { onTime: 2, missed: 1 }, 67],
    ['never rounds up to 100', { onTime: 999, missed: 1 }, 99],
    ['counts a late task as done', { late: 1 }, 100],
    ['is not lowered by flags', { onTime: 1, outOfRange: 1, skipped: 1, syncedLate: 1 }, 100],
  ])('%s', (_, values, expected) => {
    expect(getCompliancePercent(buildCounts(values))).toBe(expected);
  });

  test('pools locations instead of averaging them', () => {
    const counts = sumComplianceCounts([buildCounts({ onTime: 9 }), buildCounts({ missed: 1 })]);
    expect(getCompliancePercent(counts)).toBe(90);
  });
});

describe('getTaskComplianceCounts', () => {
  const task = { overdueAt: 1000, missedAt: 2000, completedAt: null };

  test.each([
    ['a pending task counts as nothing', {}, 999, {}],
    ['a task is overdue from overdueAt', {}, 1000, { overdue: 1 }],
    ['a task is missed from missedAt', {}, 2000, { missed: 1 }],
    ['a task completed at overdueAt is on time', { completedAt: 1000 }, 3000, { onTime: 1 }],
    ['a task completed after overdueAt is late', { completedAt: 1001 }, 3000, { late: 1 }],
    [
      'a flag counts beside the result',
      { completedAt: 1, skipped: true },
      2,
      { onTime: 1, skipped: 1 },
    ],
  ])('%s', (_, overrides, now, expected) => {
    expect(getTaskComplianceCounts({ ...task, ...overrides }, now)).toEqual(buildCounts(expected));
  });
});

test('rankLocations sorts by failure rate, then by failures, with no tasks last', () => {
  const locations = [
    { name: 'No tasks', counts: buildCounts({}) },
    { name: 'Perfect', counts: buildCounts({ onTime: 5 }) },
    { name: 'Half of 2', counts: buildCounts({ onTime: 1, missed: 1 }) },
    { name: 'Half of 8', counts: buildCounts({ onTime: 4, overdue: 4 }) },
    { name: 'None done', counts: buildCounts({ missed: 1 }) },
  ];
  expect(rankLocations(locations).map(({ name }) => name)).toEqual([
    'None done',
    'Half of 8',
    'Half of 2',
    'Perfect',
    'No tasks',
  ]);
});

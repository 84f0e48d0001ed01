import { countUnloadedTasks, findNextGroup, listPagedTasks } from './task-group-pages';

const counts = { overdue: 0, due_today: 3, done: 130, missed: 1, upcoming: 0, later: 0 };

test.each([
  ['the current list', { current: true }, ['due_today', 'done', 'missed']],
  ['a list over past days', {}, ['missed', 'due_today', 'done']],
  ['a list of one group', { group: 'done' }, ['done']],
])('%s pages through its non-empty groups in order', (_, filters, expected) => {
  const nextGroups = [undefined, ...expected].map(group => findNextGroup(filters, counts, group));
  expect(nextGroups).toEqual([...expected, undefined]);
});

test('a task that changed group between two pages is listed once, as last seen', () => {
  const doneTask = { id: 'task', status: 'done' };
  const pages = [{ items: [{ id: 'task', status: 'pending' }] }, { items: [doneTask] }];
  expect(listPagedTasks(pages)).toEqual([doneTask]);
});

test("a group's unloaded tasks are its total less its loaded pages", () => {
  const pages = [
    { counts, group: 'due_today', items: Array(3).fill({}) },
    { counts, group: 'done', items: Array(50).fill({}) },
  ];
  expect(countUnloadedTasks(pages, 'done')).toBe(80);
});

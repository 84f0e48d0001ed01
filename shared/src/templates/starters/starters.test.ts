import { createTemplateSchema, findTemplateCrossFieldErrors } from '../template-schemas';
import { FOOD_CODE_NOTE, listStarterTemplates } from '.';

const starters = listStarterTemplates('2027-03-01');
const locationIds = ['6f1c1c0e-6a0b-4c55-9d55-0b1f6f3a2c11'];

it.each(starters)('$title passes the server’s validation', starter => {
  const input = createTemplateSchema.parse({ ...starter, locationIds });
  expect(findTemplateCrossFieldErrors(input)).toEqual({});
});

it.each(['id', 'title'])('gives each starter its own %s', field => {
  expect(new Set(starters.map(starter => starter[field])).size).toBe(starters.length);
});

it('gives each starter an opening window', () => {
  expect(starters.filter(starter => starter.opensHoursBefore === null)).toEqual([]);
});

it('cites the Food Code in each starter that has a temperature', () => {
  const logs = starters.filter(({ items }) => items.some(item => item.type === 'temp'));
  expect(logs.filter(({ instructions }) => !instructions.includes(FOOD_CODE_NOTE))).toEqual([]);
});

it('attributes no maintenance interval to the Food Code', () => {
  const jobs = starters.filter(starter => starter.category === 'equipment_pm');
  expect(jobs.filter(({ instructions }) => instructions.includes('Code'))).toEqual([]);
});

it.each([
  ['Walk-in cooler', null, 41],
  ['Steam table', 135, null],
  ['Poultry', 165, null],
  ['Ground meat', 155, null],
  ['Fish', 145, null],
  ['Reheated', 165, null],
  ['After 2 hours', null, 70],
  ['After 6 hours', null, 41],
  ['Air around shell eggs', null, 45],
  ['Dish machine final rinse', 180, 194],
  ['Line probe in ice water', 30, 34],
])('gives "%s" the Food Code’s limits', (labelPrefix, minTemp, maxTemp) => {
  const item = starters
    .flatMap(({ items }) => items)
    .find(({ label }) => label.startsWith(labelPrefix));
  expect(item).toMatchObject({ type: 'temp', minTemp, maxTemp });
});

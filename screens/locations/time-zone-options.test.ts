import { getTimeZoneLabel, listTimeZoneOptions } from './time-zone-options';

const listValues = (selected, device) =>
  listTimeZoneOptions(selected, device).map(option => option.value);

test("the zones of the phone's country follow the selected zone", () => {
  expect(listValues('Asia/Tokyo', 'Pacific/Auckland').slice(0, 3)).toEqual([
    'Asia/Tokyo',
    'Pacific/Chatham',
    'Pacific/Auckland',
  ]);
});

test('each zone is listed once', () => {
  const values = listValues('America/Chicago', 'America/New_York');
  expect(new Set(values).size).toBe(values.length);
});

test('a selected zone outside the list is still offered', () => {
  expect(listTimeZoneOptions('UTC', 'UTC')[0]).toEqual({ value: 'UTC', label: 'UTC' });
});

test('an alias takes the label of its canonical zone', () => {
  expect(getTimeZoneLabel('America/Detroit')).toBe('Eastern Time');
});

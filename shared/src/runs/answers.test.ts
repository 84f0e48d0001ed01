import { findAnswerError } from '.';

const createItem = (type, overrides) => ({
  id: 'item',
  label: 'Item',
  type,
  minTemp: null,
  maxTemp: null,
  required: true,
  ...overrides,
});
const cooler = createItem('temp', { maxTemp: 41 });

test.each([
  ['a reading at its limit', cooler, { value: 41 }],
  ['a reading of zero', cooler, { value: 0 }],
  ['an out-of-range reading with a note', cooler, { value: 45, correctiveNote: 'Moved' }],
  ['a skipped temperature with a reason', cooler, { skipReason: 'Unit is off' }],
  ['a skipped checkbox with a reason', createItem('check'), { skipReason: 'No water' }],
  ['an unanswered optional item', createItem('photo', { required: false }), undefined],
])('accepts %s', (_, item, answer) => {
  expect(findAnswerError(item, answer)).toBeNull();
});

test.each([
  ['a blank required reading', cooler, {}, 'value'],
  ['a reading above 500 °F', cooler, { value: 501, correctiveNote: 'Moved' }, 'value'],
  ['a reading sent as text', cooler, { value: '38' }, 'value'],
  ['an out-of-range reading without a note', cooler, { value: 45 }, 'correctiveNote'],
  ['a note padded with spaces', cooler, { value: 45, correctiveNote: ' ok   ' }, 'correctiveNote'],
  ['a short skip reason', cooler, { skipReason: 'no' }, 'skipReason'],
  [
    'a reading together with a skip reason',
    cooler,
    { value: 45, skipReason: 'Broken' },
    'skipReason',
  ],
  ['a skipped photo', createItem('photo'), { skipReason: 'No camera' }, 'skipReason'],
  ['a missing required photo', createItem('photo'), {}, 'attachmentId'],
  ['an unchecked required checkbox', createItem('check'), { value: false }, 'value'],
  ['blank required text', createItem('text'), { value: '  ' }, 'value'],
])('rejects %s', (_, item, answer, field) => {
  expect(findAnswerError(item, answer)?.field).toBe(field);
});

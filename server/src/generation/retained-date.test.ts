import {
  createLocation,
  createOwner,
  createTemplate,
  updateTemplate,
} from '../../../test/support/factories';
import {
  generateTasks,
  listDueDates,
  setNewYorkTime,
  updateLocation,
} from '../../../test/support/generation';
import { setUpTestServer } from '../../../test/support/test-server';

const server = setUpTestServer();
let owner, downtown, template;

// Each test starts on March 1, with a template due on the 20th of each month at 10:00.
beforeEach(async () => {
  owner = await createOwner(server);
  downtown = await createLocation(owner);
  template = await createTemplate(owner, [downtown.id], {
    recurrence: { type: 'monthly', monthDay: 20 },
  });
});

async function moveToMonthDay(monthDay, editDate, otherChanges) {
  setNewYorkTime(server, editDate, '11:00');
  template = await updateTemplate(owner, template, {
    recurrence: { type: 'monthly', monthDay },
    ...otherChanges,
  });
}

async function listMarchAndAprilDates(location = downtown) {
  setNewYorkTime(server, '2027-04-17', '09:00');
  await generateTasks(server);
  return listDueDates(owner, template, { locationId: location.id, to: '2027-04-30' });
}

test('moving to the 15th on March 19 keeps March 20', async () => {
  await moveToMonthDay(15, '2027-03-19');
  expect(await listMarchAndAprilDates()).toEqual(['2027-03-20', '2027-04-15']);
});

test('March 20 is kept even when it has not been generated yet', async () => {
  await moveToMonthDay(2, '2027-03-03');
  expect(await listMarchAndAprilDates()).toEqual(['2027-03-20', '2027-04-02']);
});

test('moving to a day that is still ahead replaces March 20', async () => {
  await moveToMonthDay(25, '2027-03-19');
  expect(await listMarchAndAprilDates()).toEqual(['2027-03-25', '2027-04-25']);
});

test('the retained date survives an unrelated edit', async () => {
  await moveToMonthDay(15, '2027-03-19');
  await updateTemplate(owner, template, { title: 'Ice machine' });
  expect(await listMarchAndAprilDates()).toEqual(['2027-03-20', '2027-04-15']);
});

test('the retained date survives a change to a time zone that is already past it', async () => {
  await moveToMonthDay(15, '2027-03-19');
  setNewYorkTime(server, '2027-03-20', '09:00');
  await updateLocation(owner, downtown, { timeZone: 'Pacific/Auckland' });
  await updateLocation(owner, downtown, { city: 'Auckland' });
  expect(await listMarchAndAprilDates()).toEqual(['2027-03-20', '2027-04-15']);
});

test('a second move to a day that is still ahead replaces the retained date', async () => {
  await moveToMonthDay(15, '2027-03-18');
  await moveToMonthDay(25, '2027-03-19');
  expect(await listMarchAndAprilDates()).toEqual(['2027-03-25', '2027-04-25']);
});

test('no date is retained in a month that has had its task', async () => {
  await moveToMonthDay(28, '2027-03-24');
  await moveToMonthDay(20, '2027-03-25');
  expect(await listMarchAndAprilDates()).toEqual(['2027-03-20', '2027-04-20']);
});

test('a location added by the same edit gets no date of the previous rule', async () => {
  const airport = await createLocation(owner, { name: 'Airport' });
  await moveToMonthDay(19, '2027-03-19', { locationIds: [downtown.id, airport.id] });
  expect(await listMarchAndAprilDates(airport)).toEqual(['2027-03-19', '2027-04-19']);
});

import fc from 'fast-check';
import { canAccessLocation, ROLES } from '../users/roles';
import { REMINDER_KINDS } from './reminder';
import { selectRecipients } from './reminder-recipients';

const OWNER = { id: 'owner', role: 'owner', locationIds: [] };
const MEMBERS = [
  OWNER,
  { id: 'manager', role: 'manager', locationIds: ['downtown'] },
  { id: 'cook', role: 'staff', locationIds: ['downtown'] },
  { id: 'porter', role: 'staff', locationIds: ['downtown', 'airport'] },
];

test.each([
  ['taskDue', 'downtown', { assigneeId: 'cook', assigneeRole: 'manager' }, ['cook']],
  ['taskDue', 'downtown', { assigneeRole: 'staff' }, ['cook', 'porter']],
  ['taskDue', 'downtown', { assigneeRole: 'owner' }, ['owner']],
  ['taskDue', 'downtown', {}, ['cook', 'manager', 'porter']],
  ['taskDue', 'airport', { assigneeRole: 'manager' }, ['owner']],
  ['taskDue', 'airport', { assigneeId: 'cook' }, ['owner', 'porter']],
  ['taskDue', 'unstaffed', { assigneeRole: 'staff' }, ['owner']],
  ['taskOverdue', 'downtown', { assigneeId: 'cook' }, ['cook', 'manager']],
  ['taskOverdue', 'downtown', { assigneeId: 'manager' }, ['manager']],
  ['taskOverdue', 'airport', { assigneeId: 'porter' }, ['owner', 'porter']],
  ['outOfRange', 'downtown', {}, ['manager']],
  ['skippedItem', 'airport', {}, ['owner']],
  ['documentExpiry', 'downtown', { assigneeId: 'cook' }, ['cook', 'manager']],
  ['serviceDue', 'downtown', {}, ['manager']],
])('%s at %s with %j goes to %j', (kind, locationId, assignment, expectedIds) => {
  const recipients = selectRecipients({ kind, locationId, ...assignment }, MEMBERS);

  expect(recipients.map(member => member.id).sort()).toEqual(expectedIds);
});

describe('for any team and event', () => {
  const roles = fc.constantFrom(...ROLES);
  const ids = fc.constantFrom('a', 'b', 'c', 'd', 'e');
  const teams = fc.uniqueArray(
    fc.record({ id: ids, role: roles, locationIds: fc.subarray(['downtown', 'airport']) }),
    { selector: member => member.id, maxLength: 5 },
  );
  const events = fc.record({
    kind: fc.constantFrom(...REMINDER_KINDS),
    locationId: fc.constant('downtown'),
    assigneeId: fc.option(ids),
    assigneeRole: fc.option(roles),
  });

  test.each([
    ['someone is told', recipients => recipients.length > 0],
    ['nobody is told twice', recipients => new Set(recipients).size === recipients.length],
    [
      'only members with access are told',
      recipients => recipients.every(member => canAccessLocation(member, 'downtown')),
    ],
  ])('%s', (_name, predicate) => {
    fc.assert(
      fc.property(events, teams, (event, team) =>
        predicate(selectRecipients(event, [OWNER, ...team])),
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

import { DAY_MS } from '@sidetowel/shared';
import { acceptInvite, createInvite, signIn } from '../../../test/support/accounts';
import {
  createLocation,
  createMember,
  createOrganization,
  createOwner,
  createTask,
  createTemplate,
  getTask,
  listAll,
  submitRun,
} from '../../../test/support/factories';
import { setUpTestServer } from '../../../test/support/test-server';
import { GenerationService } from '../generation/generation.service';
import { UserEntity } from './entities/user.entity';

const server = setUpTestServer();
let owner, manager, staff, location, airport;

beforeEach(async () => {
  ({ owner, manager, staff, location } = await createOrganization(server));
  airport = await createLocation(owner, { name: 'Airport' });
});

const updateMember = (account, { user }, changes) => account.patch(`/members/${user.id}`, changes);
const removeMember = (account, { user }) => account.delete(`/members/${user.id}`);
const listStaffTasks = query => listAll(owner, '/tasks', { assigneeId: staff.user.id, ...query });
const countOwners = () =>
  server.database.countBy(UserEntity, { orgId: owner.user.orgId, role: 'owner' });

test('staff see no contact details of coworkers', async () => {
  expect((await listAll(staff, '/members')).map(({ email }) => email)).toEqual([null, null, null]);
});

describe('changing access', () => {
  test("takes effect on the member's next request", async () => {
    await updateMember(owner, staff, { locationIds: [airport.id] });
    expect((await staff.get(`/locations/${location.id}`)).status).toBe(403);
    expect((await staff.get(`/locations/${airport.id}`)).status).toBe(200);
  });

  test('unassigns open tasks only at the lost location', async () => {
    await updateMember(owner, staff, { locationIds: [location.id, airport.id] });
    await createTemplate(owner, [location.id, airport.id], { defaultAssigneeId: staff.user.id });
    await updateMember(owner, staff, { locationIds: [airport.id] });
    expect(await listStaffTasks({ locationId: location.id })).toHaveLength(0);
    expect(await listStaffTasks({ locationId: airport.id })).toHaveLength(14);
  });

  test('revokes only the invites that the member can no longer grant', async () => {
    await updateMember(owner, manager, { locationIds: [location.id, airport.id] });
    await createInvite(manager, [location.id]);
    const { id } = await createInvite(manager, [airport.id]);
    await updateMember(owner, manager, { locationIds: [airport.id] });
    expect(await listAll(owner, '/invites')).toMatchObject([{ id }]);
  });

  test('a demoted owner needs a location', async () => {
    await updateMember(owner, manager, { role: 'owner' });
    expect((await updateMember(owner, manager, { role: 'staff' })).body.fields).toEqual({
      locationIds: 'Choose at least one location',
    });
  });
});

describe('a manager', () => {
  test('promotes staff to manager', async () => {
    expect((await updateMember(manager, staff, { role: 'manager' })).body.role).toBe('manager');
  });

  test('cannot grant the owner role', async () => {
    expect((await updateMember(manager, manager, { role: 'owner' })).status).toBe(403);
  });

  test('cannot remove an owner', async () => {
    expect((await removeMember(manager, owner)).status).toBe(403);
  });

  test('cannot change a member who also works at another location', async () => {
    await updateMember(owner, staff, { locationIds: [location.id, airport.id] });
    expect((await updateMember(manager, staff, { locationIds: [location.id] })).status).toBe(403);
  });
});

describe('the last owner', () => {
  const demote = (account, member) =>
    updateMember(account, member, { role: 'manager', locationIds: [location.id] });

  test('cannot be demoted', async () => {
    expect((await demote(owner, owner)).status).toBe(409);
  });

  test('cannot leave', async () => {
    expect((await removeMember(owner, owner)).status).toBe(409);
  });

  test('can leave after handing over', async () => {
    await updateMember(owner, manager, { role: 'owner' });
    expect((await removeMember(owner, owner)).status).toBe(204);
  });

  test('remains when two owners demote each other at once', async () => {
    const otherOwner = await createMember(owner, 'owner', []);
    await Promise.all([demote(owner, otherOwner), demote(otherOwner, owner)]);
    expect(await countOwners()).toBe(1);
  });

  test('remains when two owners demote themselves at once', async () => {
    const otherOwner = await createMember(owner, 'owner', []);
    await Promise.all([demote(owner, owner), demote(otherOwner, otherOwner)]);
    expect(await countOwners()).toBe(1);
  });
});

describe('a removed member', () => {
  test('cannot sign in', async () => {
    await removeMember(manager, staff);
    expect((await signIn(server, staff.user.email)).status).toBe(401);
  });

  test('has no stored password hash', async () => {
    await removeMember(manager, staff);
    const user = await server.database.findOneBy(UserEntity, { id: staff.user.id });
    expect(user.passwordHash).toBe('');
  });

  test('keeps their name on their runs', async () => {
    const task = await createTask(owner, location);
    await submitRun(staff, task);
    await removeMember(manager, staff);
    expect((await getTask(owner, task.id)).completedByName).toBe('Sam Staff');
  });

  test('can be invited again', async () => {
    await removeMember(manager, staff);
    const { code } = await createInvite(owner, [location.id], { contact: staff.user.email });
    expect((await acceptInvite(server, code)).status).toBe(201);
  });

  test('can use their email in another organization', async () => {
    await removeMember(manager, staff);
    const { user } = await createOwner(server, { email: staff.user.email });
    expect(user.orgId).not.toBe(owner.user.orgId);
  });

  test('stays assigned to missed tasks only', async () => {
    await createTemplate(owner, [location.id], { defaultAssigneeId: staff.user.id });
    server.clock.advance(2 * DAY_MS);
    await removeMember(manager, staff);
    await server.app.get(GenerationService).generateTasks();
    expect(await listStaffTasks()).toMatchObject([{ dueDate: '2027-03-01', status: 'missed' }]);
  });

  test('cannot rejoin through an invite of their own', async () => {
    const { code } = await createInvite(manager, [location.id]);
    await removeMember(owner, manager);
    expect((await acceptInvite(server, code)).body.message).toContain('revoked');
  });
});

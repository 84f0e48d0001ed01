import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { UserEntity } from '@sidetowel/server/users/entities/user.entity';
import sharp from 'sharp';
import { requireBody } from './api-client';

export const PASSWORD = 'correct horse';

export const createEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** An account is an API client that also carries its `user` and the `server`. */
function toAccount(server, { token, user }) {
  return { ...server.createClient(token), user, server };
}

export async function createOwner(server, overrides = {}) {
  const input = {
    name: 'Olivia Owner',
    organizationName: 'Harbor Group',
    email: createEmail(),
    password: PASSWORD,
    ...overrides,
  };
  return toAccount(server, await requireBody(server.createClient().post('/auth/signup', input)));
}

/** Adds a member to the organization of `owner` without an invite. */
export async function createMember({ server, user }, role, locationIds, overrides = {}) {
  const { email } = await server.database.save(UserEntity, {
    orgId: user.orgId,
    name: role === 'staff' ? 'Sam Staff' : 'Maria Manager',
    email: createEmail(),
    passwordHash: await hash(PASSWORD),
    role,
    locationIds,
    ...overrides,
  });
  return toAccount(
    server,
    await requireBody(server.createClient().post('/auth/signin', { email, password: PASSWORD })),
  );
}

export function createLocation(owner, overrides = {}) {
  return requireBody(
    owner.post('/locations', {
      name: 'Downtown',
      city: 'New York',
      timeZone: 'America/New_York',
      ...overrides,
    }),
  );
}

/** A new organization with the location "Downtown" and one account of each role. */
export async function createOrganization(server) {
  const owner = await createOwner(server);
  const location = await createLocation(owner);
  const manager = await createMember(owner, 'manager', [location.id]);
  const staff = await createMember(owner, 'staff', [location.id]);
  return { owner, manager, staff, location };
}

export function buildTemplate(locationIds, overrides = {}) {
  return {
    title: 'Walk-in cooler temp',
    category: 'food_safety',
    items: [{ label: 'Walk-in cooler', type: 'temp', maxTemp: 41 }],
    recurrence: { type: 'daily' },
    dueTime: '10:00',
    locationIds,
    ...overrides,
  };
}

export function createTemplate(account, locationIds, overrides) {
  return requireBody(account.post('/templates', buildTemplate(locationIds, overrides)));
}

export function updateTemplate(account, template, changes) {
  return requireBody(
    account.patch(`/templates/${template.id}`, { version: template.version, ...changes }),
  );
}

/** Follows `nextCursor` through every page of a list. */
export async function listAll(account, path, query = {}) {
  const { items, nextCursor } = await requireBody(account.get(path, { limit: 500, ...query }));
  return nextCursor
    ? [...items, ...(await listAll(account, path, { ...query, cursor: nextCursor }))]
    : items;
}

export function getTask(account, id) {
  return requireBody(account.get(`/tasks/${id}`));
}

/** Creates a template and returns its first task, with its items. */
export async function createTask(account, location, templateOverrides) {
  const template = await createTemplate(account, [location.id], templateOverrides);
  const [task] = await listAll(account, '/tasks', { templateId: template.id });
  return getTask(account, task.id);
}

/** A run submitted now that answers the task's first item with 38 °F. */
export function buildRun(server, task, overrides = {}) {
  const now = server.clock.now().toISOString();
  return {
    id: randomUUID(),
    taskId: task.id,
    templateVersion: task.templateVersion,
    submittedAt: now,
    sentAt: now,
    answers: [{ itemId: task.items[0].id, value: 38 }],
    ...overrides,
  };
}

export function submitRun(account, task, overrides) {
  return requireBody(account.post('/task-runs', buildRun(account.server, task, overrides)));
}

export const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');

export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'steelblue' } }).jpeg();
}

export function uploadFile(account, bytes, fields = {}, fileName = 'upload') {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes]), fileName);
  return account.post('/attachments', form);
}

import { buildVendor } from '../support/facility-factories';
import { buildRun, buildTemplate, PASSWORD, PDF_BYTES } from '../support/factories';
import { buildInvite } from './records';

// The expected outcome for the location's staff, another location's manager and another
// organization's owner. Where the last two get 'ok', the response must be limited to their own data.
const EVERYONE = { staff: 'ok', otherManager: 'ok', otherOwner: 'ok' };
const ANY_MANAGER = { staff: 403, otherManager: 'ok', otherOwner: 'ok' };
const ANY_OWNER = { staff: 403, otherManager: 403, otherOwner: 'ok' };
const ORGANIZATION_MEMBERS = { staff: 'ok', otherManager: 'ok', otherOwner: 404 };
const ORGANIZATION_MANAGERS = { staff: 403, otherManager: 'ok', otherOwner: 404 };
const LOCATION_MEMBERS = { staff: 'ok', otherManager: 403, otherOwner: 404 };
const LOCATION_MANAGERS = { staff: 403, otherManager: 403, otherOwner: 404 };
const LOCATION_OWNER = { ...LOCATION_MANAGERS, manager: 403 };

export function buildUpload(id) {
  const form = new FormData();
  if (id) form.append('id', id);
  form.append('file', new Blob([PDF_BYTES]), 'scan.pdf');
  return form;
}

/** The routes that need no session, each with its status for a request without input. */
export const PUBLIC_ROUTES = [
  ['GET /health', 200],
  ['GET /invite/:code', 404],
  ['GET /reminders/open', 302],
  ['POST /auth/signup', 422],
  ['POST /auth/signin', 422],
  ['POST /auth/invite/preview', 422],
  ['POST /auth/invite/accept', 422],
  ['POST /auth/password/forgot', 422],
  ['POST /auth/password/reset', 422],
];

/** Each route's expected outcomes and, where it needs input, a function that builds valid input. */
export const PROTECTED_ROUTES = {
  'POST /auth/signout': [EVERYONE],
  'GET /me': [EVERYONE],
  'PATCH /me': [EVERYONE, () => ({ tempUnit: 'C' })],
  'POST /me/password': [EVERYONE, () => ({ password: PASSWORD, newPassword: 'battery staple' })],
  'PUT /me/push-token': [EVERYONE, () => ({ token: null })],
  'POST /me/delete-request': [
    // Each owner is the last one of their organization.
    { ...EVERYONE, otherOwner: 409, owner: 409 },
    () => ({ password: PASSWORD }),
  ],
  'PATCH /organization': [ANY_OWNER, () => ({ name: 'Juniper' })],
  'DELETE /organization': [ANY_OWNER, () => ({ name: 'Harbor Group' })],

  'GET /members': [EVERYONE],
  'PATCH /members/:id': [LOCATION_MANAGERS, () => ({ role: 'staff' })],
  'DELETE /members/:id': [LOCATION_MANAGERS],
  'GET /invites': [ANY_MANAGER],
  'POST /invites': [LOCATION_MANAGERS, ({ location }) => buildInvite(location)],
  'POST /invites/:id/resend': [LOCATION_MANAGERS],
  'DELETE /invites/:id': [LOCATION_MANAGERS],

  'GET /locations': [EVERYONE],
  'POST /locations': [ANY_OWNER, () => ({ name: 'Pier', city: 'Boston', timeZone: 'UTC' })],
  'GET /locations/:id': [LOCATION_MEMBERS],
  'PATCH /locations/:id': [LOCATION_MANAGERS, () => ({ city: 'Boston' })],
  'GET /locations/:id/deletion-preview': [LOCATION_OWNER],
  'DELETE /locations/:id': [LOCATION_OWNER, ({ location }) => ({ name: location.name })],
  'GET /locations/:id/schedule': [LOCATION_MEMBERS],
  'GET /locations/:id/schedule/revision': [LOCATION_MEMBERS],

  'GET /templates': [EVERYONE],
  'POST /templates': [LOCATION_MANAGERS, ({ location }) => buildTemplate([location.id])],
  'GET /templates/:id': [LOCATION_MEMBERS],
  'PATCH /templates/:id': [LOCATION_MANAGERS, () => ({ version: 1, title: 'Freezer temp' })],
  'GET /tasks': [EVERYONE],
  'POST /tasks': [
    LOCATION_MANAGERS,
    ({ task: { templateId, locationId, dueAt } }) => ({ templateId, locationId, dueAt }),
  ],
  'GET /tasks/counts': [EVERYONE],
  'GET /tasks/:id': [LOCATION_MEMBERS],
  'PATCH /tasks/:id': [LOCATION_MANAGERS, () => ({ assigneeId: null })],
  'POST /task-runs': [LOCATION_MEMBERS, ({ owner, task }) => buildRun(owner.server, task)],
  'GET /task-runs/:id': [LOCATION_MEMBERS],
  'POST /attachments': [EVERYONE, () => buildUpload()],
  'GET /attachments/:id': [LOCATION_MEMBERS],
  'GET /attachments/:id/thumbnail': [LOCATION_MEMBERS],

  'GET /dashboard': [EVERYONE],
  'GET /compliance': [ANY_MANAGER],
  'GET /logs': [EVERYONE],
  'GET /logs/export': [EVERYONE],
  'GET /logs/readings': [
    LOCATION_MEMBERS,
    ({ run, task }) => ({ runId: run.id, itemId: task.items[0].id }),
  ],
  'GET /reminders': [EVERYONE],
  'GET /reminders/summary': [EVERYONE],
  'POST /reminders/read': [EVERYONE, () => ({ through: '2027-03-01T14:00:00Z' })],

  'GET /equipment': [EVERYONE],
  'POST /equipment': [
    LOCATION_MANAGERS,
    ({ location }) => ({ locationId: location.id, name: 'Fryer', type: 'Fryer' }),
  ],
  'GET /equipment/:id': [LOCATION_MEMBERS],
  'PATCH /equipment/:id': [LOCATION_MANAGERS, () => ({ name: 'Bar ice machine' })],
  // Equipment with tasks is retired instead.
  'DELETE /equipment/:id': [{ ...LOCATION_MANAGERS, owner: 409 }],

  'GET /services': [EVERYONE],
  'POST /services': [
    LOCATION_MANAGERS,
    ({ location }) => ({ locationId: location.id, category: 'Pest control', intervalDays: 30 }),
  ],
  'GET /services/:id': [LOCATION_MEMBERS],
  'PATCH /services/:id': [LOCATION_MANAGERS, () => ({ intervalDays: 60 })],
  'DELETE /services/:id': [LOCATION_MANAGERS],
  'POST /services/:id/done': [LOCATION_MANAGERS, () => ({ date: '2027-03-01' })],
  'DELETE /services/:id/visits/:visitId': [LOCATION_MANAGERS],

  'GET /documents': [EVERYONE],
  'POST /documents': [
    LOCATION_MANAGERS,
    ({ location }) => ({ locationId: location.id, kind: 'food_handler', expiresAt: '2028-01-01' }),
  ],
  // The document is a food handler card that is not linked to the staff member.
  'GET /documents/:id': [LOCATION_MANAGERS],
  'PATCH /documents/:id': [LOCATION_MANAGERS, () => ({ remindDaysBefore: 10 })],
  'DELETE /documents/:id': [LOCATION_MANAGERS],
  'POST /documents/:id/renew': [LOCATION_MANAGERS, () => ({ expiresAt: '2030-01-01' })],

  'GET /vendors': [EVERYONE],
  'POST /vendors': [ANY_MANAGER, () => buildVendor()],
  'GET /vendors/:id': [ORGANIZATION_MEMBERS],
  'PATCH /vendors/:id': [ORGANIZATION_MANAGERS, () => ({ name: 'Arctic Air' })],
  // The manager's call comes first and deletes the vendor.
  'DELETE /vendors/:id': [{ ...ORGANIZATION_MANAGERS, owner: 404 }],
};

export function buildValidInput(route, records) {
  const [, buildInput] = PROTECTED_ROUTES[route];
  return buildInput?.(records);
}

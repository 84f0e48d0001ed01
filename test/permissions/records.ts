import { requireBody } from '../support/api-client';
import {
  createDocument,
  createEquipment,
  createService,
  createVendor,
  uploadPdf,
} from '../support/facility-factories';
import {
  createEmail,
  createImage,
  createLocation,
  createMember,
  createTask,
  listAll,
  submitRun,
  uploadFile,
} from '../support/factories';

export function buildInvite(location) {
  return { contact: createEmail(), role: 'staff', locationIds: [location.id] };
}

/** Creates a location of `owner` with one record of every kind. */
export async function createRecords(owner, locationName) {
  const location = await createLocation(owner, { name: locationName });
  const manager = await createMember(owner, 'manager', [location.id]);
  const staff = await createMember(owner, 'staff', [location.id]);
  const equipment = await createEquipment(manager, location);
  const task = await createTask(manager, location, {
    defaultAssigneeId: staff.user.id,
    equipmentIds: [equipment.id],
  });
  const [upcomingTask] = await listAll(manager, '/tasks', { group: 'upcoming' });
  const photo = await requireBody(uploadFile(manager, await createImage().toBuffer()));
  return {
    owner,
    manager,
    staff,
    location,
    equipment,
    task,
    upcomingTask,
    photo,
    run: await submitRun(manager, task, { attachmentIds: [photo.id] }),
    unclaimedUpload: await uploadPdf(manager),
    invite: await requireBody(manager.post('/invites', buildInvite(location))),
    service: await createService(manager, location, { lastDoneAt: '2027-02-01' }),
    document: await createDocument(manager, location),
    vendor: await createVendor(manager),
  };
}

function getPathId(path, records) {
  const [, resource] = path.split('/');
  return {
    attachments: records.photo.id,
    documents: records.document.id,
    equipment: records.equipment.id,
    invites: records.invite.id,
    locations: records.location.id,
    members: records.staff.user.id,
    services: records.service.id,
    tasks: records.upcomingTask.id,
    'task-runs': records.run.id,
    templates: records.task.templateId,
    vendors: records.vendor.id,
  }[resource];
}

/** Calls `route` with the ids of `records` in its path. `input` is the query of a GET, or the body. */
export async function callRoute(account, route, records, input) {
  const [method, pattern] = route.split(' ');
  const path = pattern
    .replace(':id', getPathId(pattern, records))
    .replace(':visitId', records.service.visits[0].id);
  const { status, body } = await (method === 'GET'
    ? account.get(path, input)
    : account.sendRequest(method, path, input));
  return {
    outcome: status < 300 ? 'ok' : status,
    text: Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body),
  };
}

/** The values that a response contains only if it discloses a record of this location. */
export function listIdentifiers({
  location,
  staff,
  task,
  run,
  photo,
  invite,
  equipment,
  service,
  document,
}) {
  const records = [location, staff.user, task, run, photo, invite, equipment, service, document];
  return [...records.map(record => record.id), task.templateId, location.name];
}

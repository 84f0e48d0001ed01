import { API_PATHS } from '../../services/api-paths';
import type { Reply } from './faults';
import { createFakeId, type Row, type Tables } from './seed-tables';

// Rows are stored and returned as they are: no permissions, generation or compliance logic.

export interface FakeRequest {
  method: string;
  path: string;
  params: Record<string, unknown>;
  body: Partial<Row>;
  /** A member's token is their id. */
  token: string;
}

const NOT_FOUND: Reply = { status: 404, data: { message: 'Not found' } };
const UNAUTHORIZED: Reply = { status: 401, data: { message: 'Unauthorized' } };

function matchesParams(row: Row, params: FakeRequest['params']): boolean {
  return Object.entries(params).every(
    ([name, value]) => value === undefined || !(name in row) || row[name] === value,
  );
}

/** Idempotent on `id`, as the server is for runs and attachments. */
function insertRow(table: Row[], { id = createFakeId(), ...fields }: Partial<Row>): Row {
  const existingRow = table.find(row => row.id === id);
  if (existingRow) return existingRow;
  const row = { ...fields, id };
  table.push(row);
  return row;
}

function handleTableRequest(
  tables: Record<string, Row[]>,
  { method, path, params, body }: FakeRequest,
): Reply {
  const [, tableName = '', id] = path.split('/');
  const table = tables[tableName];
  if (!table) return NOT_FOUND;
  if (!id && method === 'POST') return { status: 201, data: insertRow(table, body) };
  if (!id) {
    const items = table.filter(row => matchesParams(row, params));
    return { status: 200, data: { items, nextCursor: null } };
  }

  const row = table.find(candidate => candidate.id === id);
  if (!row) return NOT_FOUND;
  if (method !== 'DELETE') return { status: 200, data: Object.assign(row, body) };
  table.splice(table.indexOf(row), 1);
  return { status: 204 };
}

function buildSchedule(tables: Tables, locationId: string) {
  const tasks = tables.tasks.filter(task => task.locationId === locationId);
  const versions = tasks.map(task => ({ ...task, version: task.templateVersion }));
  return { revision: JSON.stringify(tasks), tasks, versions };
}

function insertRun(tables: Tables, author: Row, body: FakeRequest['body']): Row {
  return insertRow(tables['task-runs'], {
    ...tables.tasks.find(task => task.id === body.taskId),
    ...body,
    authorId: author.id,
    authorName: author.name,
    receivedAt: new Date().toISOString(),
    outcome: 'counted',
    attachments: [],
    otherRuns: [],
  });
}

export function handleRequest(tables: Tables, request: FakeRequest): Reply {
  const { path, body, token } = request;
  if (path === API_PATHS.signIn) {
    const user = tables.members.find(member => member.email === body.email);
    return user ? { status: 200, data: { token: user.id, user } } : UNAUTHORIZED;
  }
  if (path === API_PATHS.signUp || path === API_PATHS.acceptInvite) {
    const user = insertRow(tables.members, { ...tables.members[0], ...body, id: undefined });
    return { status: 201, data: { token: user.id, user } };
  }

  const user = tables.members.find(member => member.id === token);
  if (!user) return UNAUTHORIZED;
  if (path === API_PATHS.signOut || path === API_PATHS.deleteRequest) return { status: 204 };
  if (path === API_PATHS.profile) return { status: 200, data: Object.assign(user, body) };
  if (path === API_PATHS.runs) return { status: 201, data: insertRun(tables, user, body) };
  if (path === API_PATHS.attachments)
    return { status: 201, data: insertRow(tables.attachments, { ...body, uploaderId: user.id }) };

  const scheduleLocationId = /^\/locations\/([^/]+)\/schedule/.exec(path)?.[1];
  if (scheduleLocationId) return { status: 200, data: buildSchedule(tables, scheduleLocationId) };
  return handleTableRequest(tables, request);
}

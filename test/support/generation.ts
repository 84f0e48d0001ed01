import { GenerationService } from '@sidetowel/server/generation/generation.service';
import { toInstant } from '@sidetowel/shared';
import { requireBody } from './api-client';
import { listAll } from './factories';

/** Runs the generation job of a server instance once. */
export function generateTasks(instance) {
  return instance.app.get(GenerationService).generateTasks();
}

export function setNewYorkTime(server, date, time) {
  server.clock.set(toInstant(date, time, 'America/New_York'));
}

export function listTemplateTasks(account, template, filters = {}) {
  return listAll(account, '/tasks', { templateId: template.id, ...filters });
}

export async function listDueDates(account, template, filters) {
  return (await listTemplateTasks(account, template, filters)).map(task => task.dueDate);
}

export function updateLocation(account, location, changes) {
  return requireBody(account.patch(`/locations/${location.id}`, changes));
}

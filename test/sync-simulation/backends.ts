import { AttachmentEntity } from '@sidetowel/server/attachments/entities/attachment.entity';
import { TaskRunEntity } from '@sidetowel/server/runs/entities/task-run.entity';
import { listRunAttachmentIds } from '@sidetowel/shared';
import axios from 'axios';
import { IsNull, Not } from 'typeorm';
import { FakeApi } from '../../dev/fake-api/fake-api';
import { buildItem, buildTask, FAKE_USERS } from '../../dev/fake-api/seed-tables';
import { requireBody } from '../support/api-client';
import {
  createImage,
  createOrganization,
  createTask,
  getTask,
  updateTemplate,
} from '../support/factories';

export const TASK_COUNT = 2;
export const ITEM_INDEXES = { entry: 0, reading: 1, photo: 2 };

const ITEMS = [
  { label: 'Entry', type: 'text' },
  { label: 'Walk-in cooler', type: 'temp', maxTemp: 41 },
  { label: 'Display', type: 'photo', required: false },
];

function reduceMaxTemp(items) {
  return items.map(item => (item.type === 'temp' ? { ...item, maxTemp: item.maxTemp - 5 } : item));
}

/** `fileIds` holds only the files that the run's own author has uploaded. */
function describeStoredRun({ authorId, answers }, receivedFiles) {
  return {
    authorId,
    entry: answers[ITEM_INDEXES.entry].value,
    reading: answers[ITEM_INDEXES.reading].value,
    fileIds: receivedFiles
      .filter(file => file.uploaderId === authorId)
      .map(file => file.id)
      .sort(),
  };
}

export function createFakeBackend() {
  const { adapter, tables } = new FakeApi();
  const tasks = Array.from({ length: TASK_COUNT }, () =>
    buildTask({ items: ITEMS.map(buildItem) }),
  );
  return {
    apiUrl: 'http://api.test',
    adapter,
    nowMs: Date.parse(tasks[0].dueAt),
    photoBytes: 'photo',
    authors: [FAKE_USERS.staff, FAKE_USERS.manager].map(({ id }) => ({ id, token: id })),
    tasks,
    /** The stand-in validates no run, so only the real server can refuse one after a change. */
    changeTemplate(taskIndex) {
      const task = tasks[taskIndex];
      tasks[taskIndex] = {
        ...task,
        templateVersion: task.templateVersion + 1,
        items: reduceMaxTemp(task.items),
      };
    },
    listStoredRuns: () =>
      tables['task-runs'].map(run =>
        describeStoredRun(
          run,
          tables.attachments.filter(file => listRunAttachmentIds(run).includes(file.id)),
        ),
      ),
  };
}

export async function createServerBackend(server) {
  const { owner, manager, staff, location } = await createOrganization(server);
  const { orgId } = owner.user;
  const tasks = [];
  while (tasks.length < TASK_COUNT) tasks.push(await createTask(owner, location, { items: ITEMS }));
  return {
    apiUrl: server.url,
    adapter: axios.getAdapter('fetch'),
    nowMs: server.clock.now().getTime(),
    photoBytes: await createImage().toBuffer(),
    authors: [staff, manager].map(({ user, token }) => ({ id: user.id, token })),
    tasks,
    async changeTemplate(taskIndex, change) {
      const { id, templateId, items } = tasks[taskIndex];
      const template = await requireBody(owner.get(`/templates/${templateId}`));
      const isEdit = change === 'edit';
      await updateTemplate(
        owner,
        template,
        isEdit ? { items: reduceMaxTemp(items), archived: false } : { archived: true },
      );
      if (isEdit) tasks[taskIndex] = await getTask(owner, id);
    },
    async listStoredRuns() {
      const runs = await server.database.findBy(TaskRunEntity, { orgId });
      const files = await server.database.findBy(AttachmentEntity, {
        orgId,
        storageKey: Not(IsNull()),
      });
      return runs.map(run =>
        describeStoredRun(
          run,
          files.filter(file => file.ownerId === run.id),
        ),
      );
    },
  };
}

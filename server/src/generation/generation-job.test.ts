import { setTimeout } from 'node:timers/promises';
import { SchedulerRegistry } from '@nestjs/schedule';
import { listDates } from '@sidetowel/shared';
import {
  createLocation,
  createMember,
  createOwner,
  createTemplate,
  updateTemplate,
} from '../../../test/support/factories';
import {
  generateTasks,
  listDueDates,
  listTemplateTasks,
  setNewYorkTime,
} from '../../../test/support/generation';
import { setUpTestServer } from '../../../test/support/test-server';
import { OrganizationEntity } from '../organizations/entities/organization.entity';
import { TaskEntity } from '../tasks/entities/task.entity';
import { TemplateEntity } from '../templates/entities/template.entity';
import { UserEntity } from '../users/entities/user.entity';

const POLL_INTERVAL_MS = 20;

const logLines = [];
const server = setUpTestServer({ logDestination: { write: line => logLines.push(line) } });
let owner, downtown, template;

// Each test starts on March 1, with a daily template generated through March 14.
beforeEach(async () => {
  owner = await createOwner(server);
  downtown = await createLocation(owner);
  template = await createTemplate(owner, [downtown.id]);
});

afterEach(() => server.database.delete(OrganizationEntity, owner.user.orgId));

async function generateAt(date, time = '09:00') {
  setNewYorkTime(server, date, time);
  await generateTasks(server);
}

const corruptTemplate = ({ id }) =>
  server.database.update(TemplateEntity, id, { dueTime: 'invalid' });

test.each([
  ['2027-03-01', '23:59', '2027-03-14'],
  ['2027-03-02', '00:00', '2027-03-15'],
])('on %s at %s local time, the window ends on %s', async (date, time, windowEnd) => {
  await generateAt(date, time);
  expect(await listDueDates(owner, template)).toEqual(listDates('2027-03-01', windowEnd));
});

test('generating twice changes nothing', async () => {
  await generateAt('2027-03-03');
  const tasks = await listTemplateTasks(owner, template);
  await generateTasks(server);
  expect(await listTemplateTasks(owner, template)).toEqual(tasks);
});

test('the database rejects a second task for the same template, location and day', async () => {
  const task = await server.database.findOneBy(TaskEntity, { templateId: template.id });
  await expect(server.database.insert(TaskEntity, { ...task, id: undefined })).rejects.toThrow(
    'tasks_occurrence_key',
  );
});

test('after 30 days of downtime it catches up from the last generated day', async () => {
  await generateAt('2027-03-31');
  expect(await listDueDates(owner, template)).toEqual(listDates('2027-03-01', '2027-04-13'));
});

test('an edit after downtime leaves the days before it on the previous version', async () => {
  setNewYorkTime(server, '2027-03-20', '09:00');
  await updateTemplate(owner, template, { dueTime: '15:00' });
  expect(
    await listTemplateTasks(owner, template, { from: '2027-03-19', to: '2027-03-20' }),
  ).toMatchObject([
    { templateVersion: 1, dueAt: '2027-03-19T14:00:00.000Z' },
    { templateVersion: 2, dueAt: '2027-03-20T19:00:00.000Z' },
  ]);
});

test('a one-off beyond the window is generated when it enters the window', async () => {
  const oneOff = await createTemplate(owner, [downtown.id], {
    recurrence: { type: 'once', startDate: '2027-03-25' },
  });
  await generateAt('2027-03-12');
  expect(await listDueDates(owner, oneOff)).toEqual(['2027-03-25']);
});

test('a removed default assignee gets no new task', async () => {
  const { user } = await createMember(owner, 'staff', [downtown.id]);
  await updateTemplate(owner, template, { defaultAssigneeId: user.id });
  await server.database.update(UserEntity, user.id, { removedAt: server.clock.now() });
  await generateAt('2027-03-02');
  expect(await listTemplateTasks(owner, template, { from: '2027-03-15' })).toMatchObject([
    { assigneeId: null },
  ]);
});

describe('a template that cannot be generated', () => {
  test('does not stop the others', async () => {
    const templates = [template, await createTemplate(owner, [downtown.id])];
    const [first, second] = templates.sort((a, b) => (a.id < b.id ? -1 : 1));
    await corruptTemplate(first);
    await generateAt('2027-03-02');
    expect(await listDueDates(owner, second)).toContain('2027-03-15');
  });

  test('is logged with its id', async () => {
    await corruptTemplate(template);
    await generateAt('2027-03-02');
    expect(logLines.join()).toContain(`Task generation failed for template ${template.id}`);
  });

  test('catches up once it is repaired', async () => {
    await corruptTemplate(template);
    await generateAt('2027-03-02');
    await server.database.update(TemplateEntity, template.id, { dueTime: '10:00' });
    await generateAt('2027-03-03');
    expect(await listDueDates(owner, template)).toEqual(listDates('2027-03-01', '2027-03-16'));
  });

  test('rolls back an edit', async () => {
    await corruptTemplate(template);
    await owner.patch(`/templates/${template.id}`, { version: 1, title: 'Reach-in temp' });
    expect((await owner.get(`/templates/${template.id}`)).body).toMatchObject({
      version: 1,
      title: template.title,
    });
  });
});

test('a server generates when it starts, before the first cron tick', async () => {
  setNewYorkTime(server, '2027-03-05', '09:00');
  const { app } = await server.startInstance({ runsScheduledJobs: true });
  for (const job of app.get(SchedulerRegistry).getCronJobs().values()) await job.stop();

  while ((await listDueDates(owner, template)).length === 14) await setTimeout(POLL_INTERVAL_MS);
  expect(await listDueDates(owner, template)).toEqual(listDates('2027-03-01', '2027-03-18'));
});

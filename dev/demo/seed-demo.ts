import type { INestApplication } from '@nestjs/common';
import { createServer } from '@sidetowel/server/create-server';
import type { Settings } from '@sidetowel/server/config/settings';
import { GenerationService } from '@sidetowel/server/generation/generation.service';
import { OrganizationEntity } from '@sidetowel/server/organizations/entities/organization.entity';
import { DAY_MS, getLocalDate } from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { AdjustableClock } from '../server/adjustable-clock';
import { buildOptionsWithoutJobs } from '../server/options-without-jobs';
import { planHistory, replayHistory } from './history';
import { seedOrganization } from './organization';
import { seedRecords } from './records';
import { seedTemplates } from './templates';

const HISTORY_MS = 30 * DAY_MS;

async function seedDemo(
  app: INestApplication,
  clock: AdjustableClock,
  nowMs: number,
): Promise<void> {
  clock.set(nowMs - HISTORY_MS);
  const organization = await seedOrganization(app);
  const templates = await seedTemplates(organization, getLocalDate(clock.now(), 'UTC'));

  clock.set(nowMs);
  await app.get(GenerationService).generateTasks();
  await seedRecords(app, organization, nowMs);
  await replayHistory(app, clock, await planHistory(organization, templates, nowMs), nowMs);

  clock.set(nowMs);
  await organization.owner.post('/invites', {
    contact: 'new.cook@juniper.example',
    role: 'staff',
    locationIds: [organization.locations[0]?.id],
  });
}

/** Fills an empty database through the API of a temporary server, whose clock it moves. */
export async function seedDemoIfEmpty(settings: Settings, nowMs = Date.now()): Promise<void> {
  const clock = new AdjustableClock(nowMs);
  const app = await createServer(buildOptionsWithoutJobs(settings, clock));
  await app.listen(0, '127.0.0.1');
  try {
    if (await app.get(EntityManager).exists(OrganizationEntity)) return;
    console.log('Seeding the demo…');
    await seedDemo(app, clock, nowMs);
  } finally {
    await app.close();
  }
}

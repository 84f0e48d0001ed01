import type { INestApplication } from '@nestjs/common';
import { AuthService } from '@sidetowel/server/auth/auth.service';
import { OrganizationEntity } from '@sidetowel/server/organizations/entities/organization.entity';
import { EntityManager } from 'typeorm';
import type { AdjustableClock } from '../server/adjustable-clock';
import { DEMO_OWNER, DEMO_PASSWORD } from './logins';

export async function seedDemoIfEmpty(
  app: INestApplication,
  clock: AdjustableClock,
): Promise<void> {
  if (await app.get(EntityManager).exists(OrganizationEntity)) return;
  await app
    .get(AuthService)
    .signUp({ ...DEMO_OWNER, password: DEMO_PASSWORD, organizationName: 'Juniper Kitchens' });
  clock.reset();
}

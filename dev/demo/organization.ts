import type { INestApplication } from '@nestjs/common';
import { hash } from '@node-rs/argon2';
import { SessionsService } from '@sidetowel/server/auth/sessions.service';
import { UserEntity } from '@sidetowel/server/users/entities/user.entity';
import type { AuthResponse, Location, Role } from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import { createJsonClient, type JsonClient } from '../server/json-client';
import { DEMO_MANAGER, DEMO_OWNER, DEMO_PASSWORD, DEMO_STAFF } from './logins';

export interface DemoMember {
  id: string;
  client: JsonClient;
}

export interface DemoLocation extends Location {
  /** The probability that a task here is left undone. Late and out-of-range runs scale with it. */
  missRate: number;
  manager: DemoMember;
  staff: DemoMember[];
}

export interface DemoOrganization {
  owner: JsonClient;
  locations: DemoLocation[];
}

const toPerson = (name: string) => ({
  name,
  email: `${name.split(' ')[0]?.toLowerCase()}@juniper.example`,
});

const LOCATIONS = [
  {
    fields: { name: 'Downtown', city: 'New York', timeZone: 'America/New_York' },
    missRate: 0.015,
    manager: DEMO_MANAGER,
    staff: [DEMO_STAFF, toPerson('Theo Park')],
  },
  {
    fields: {
      name: 'Riverside',
      city: 'New York',
      timeZone: 'America/New_York',
      closedWeekdays: [1],
    },
    missRate: 0.05,
    manager: toPerson('Priya Nair'),
    staff: [toPerson('Dante Russo'), toPerson('Amara Diallo')],
  },
  {
    fields: { name: 'Airport', city: 'Chicago', timeZone: 'America/Chicago' },
    missRate: 0.18,
    manager: toPerson('Colleen Walsh'),
    staff: [toPerson('Jamal Carter'), toPerson('Wen Zhao')],
  },
];

export async function seedOrganization(app: INestApplication): Promise<DemoOrganization> {
  const url = await app.getUrl();
  const { token, user } = await createJsonClient(url).post<AuthResponse>('/auth/signup', {
    ...DEMO_OWNER,
    password: DEMO_PASSWORD,
    organizationName: 'Juniper Kitchens',
  });
  const owner = createJsonClient(url, token);
  const passwordHash = await hash(DEMO_PASSWORD);

  async function addMember(
    person: { name: string; email: string },
    role: Role,
    location: Location,
  ): Promise<DemoMember> {
    const { id } = await app.get(EntityManager).save(UserEntity, {
      ...person,
      role,
      passwordHash,
      orgId: user.orgId,
      locationIds: [location.id],
    });
    return { id, client: createJsonClient(url, await app.get(SessionsService).createSession(id)) };
  }

  const locations: DemoLocation[] = [];
  for (const { fields, missRate, manager, staff } of LOCATIONS) {
    const location = await owner.post<Location>('/locations', fields);
    locations.push({
      ...location,
      missRate,
      manager: await addMember(manager, 'manager', location),
      staff: await Promise.all(staff.map(person => addMember(person, 'staff', location))),
    });
  }
  return { owner, locations };
}

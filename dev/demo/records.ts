import type { INestApplication } from '@nestjs/common';
import { addDays, getLocalDate } from '@sidetowel/shared';
import { seedDocuments } from './documents';
import type { DemoOrganization } from './organization';
import { seedServices } from './services';
import { seedVendors } from './vendors';

/** Vendors, services and documents. Each location's dates are earlier than the previous one's. */
export async function seedRecords(
  app: INestApplication,
  { owner, locations }: DemoOrganization,
  nowMs: number,
): Promise<void> {
  const vendors = await seedVendors(app, owner);
  for (const [index, location] of locations.entries()) {
    const referenceDate = addDays(getLocalDate(nowMs, location.timeZone), -5 * index * (index + 1));
    await seedDocuments(location, referenceDate);
    await seedServices(location, vendors, referenceDate);
  }
}

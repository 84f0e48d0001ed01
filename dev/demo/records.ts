import type { INestApplication } from '@nestjs/common';
import { insertDirectoryVendors } from '@sidetowel/server/vendors/insert-directory-vendors.sql';
import { addDays, getLocalDate } from '@sidetowel/shared';
import sharp from 'sharp';
import { EntityManager } from 'typeorm';
import type { JsonClient } from '../server/json-client';
import type { DemoLocation, DemoOrganization } from './organization';

// 555-0100 to 555-0199 are reserved for fiction.
const AREA_CODES: Record<string, string> = { 'New York': '212', Chicago: '312' };
const createPhoneNumber = (city: string, suffix: number) => `+1${AREA_CODES[city]}55501${suffix}`;

const DIRECTORY_VENDORS = [
  { name: 'North Star Refrigeration', category: 'Refrigeration' },
  { name: 'Kelvin & Sons', category: 'Refrigeration' },
  { name: 'Clearline Plumbing', category: 'Plumbing' },
  { name: 'Brightwire Electric', category: 'Electrical' },
  { name: 'Cube Works', category: 'Ice machine' },
];

const SERVICES = [
  {
    category: 'Hood cleaning',
    vendorName: 'Fresh Flue Hood Care',
    intervalDays: 90,
    daysSinceVisit: 72,
  },
  {
    category: 'Pest control',
    vendorName: 'Sentry Pest Services',
    intervalDays: 30,
    daysSinceVisit: 18,
  },
  {
    category: 'Fire suppression',
    vendorName: 'Ember Guard',
    intervalDays: 180,
    daysSinceVisit: 40,
  },
  {
    category: 'Grease trap',
    vendorName: 'Metro Trap Pumping',
    intervalDays: 60,
    daysSinceVisit: 12,
  },
];

const LICENSES = [
  { name: 'Health permit', daysLeft: 265 },
  { name: 'Business license', daysLeft: 357 },
  { name: 'Liquor license', daysLeft: 27 },
];

async function uploadCertificate(client: JsonClient, title: string): Promise<string[]> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="640" font-family="serif" text-anchor="middle">
    <rect width="900" height="640" fill="ivory"/>
    <rect x="30" y="30" width="840" height="580" fill="none" stroke="darkslateblue" stroke-width="10"/>
    <text x="450" y="220" font-size="60">${title}</text>
    <text x="450" y="300" font-size="32">Sample for the demo</text>
    <circle cx="450" cy="450" r="70" fill="goldenrod"/>
  </svg>`;
  const form = new FormData();
  form.append('file', new Blob([await sharp(Buffer.from(svg)).jpeg().toBuffer()]), `${title}.jpg`);
  return [(await client.post('/attachments', form)).id];
}

/** Returns each vendor's id, keyed by its city and category. */
async function seedVendors(app: INestApplication, owner: JsonClient): Promise<Map<string, string>> {
  const vendorIds = new Map<string, string>();
  for (const city of Object.keys(AREA_CODES)) {
    const directory = DIRECTORY_VENDORS.map((vendor, index) => ({
      ...vendor,
      city,
      phone: createPhoneNumber(city, 40 + index),
    }));
    await insertDirectoryVendors(app.get(EntityManager), directory);
    for (const [index, { category, vendorName }] of SERVICES.entries()) {
      const { id } = await owner.post('/vendors', {
        name: vendorName,
        category,
        city,
        phone: createPhoneNumber(city, 10 + index),
      });
      vendorIds.set(`${city} ${category}`, id);
    }
  }
  return vendorIds;
}

async function seedDocuments(
  { id: locationId, manager: { client }, staff }: DemoLocation,
  referenceDate: string,
): Promise<void> {
  for (const { name, daysLeft } of LICENSES) {
    const expiresAt = addDays(referenceDate, daysLeft);
    const { id } = await client.post('/documents', {
      locationId,
      kind: 'license',
      name,
      expiresAt: addDays(expiresAt, -365),
    });
    await client.post(`/documents/${id}/renew`, {
      expiresAt,
      attachmentIds: await uploadCertificate(client, name),
    });
  }
  for (const [index, holder] of staff.entries()) {
    await client.post('/documents', {
      locationId,
      kind: 'food_handler',
      holderId: holder.id,
      expiresAt: addDays(referenceDate, 50 + index * 700),
      attachmentIds: await uploadCertificate(client, 'Food handler card'),
    });
  }
}

/** Vendors, services and documents. Each location's dates are earlier than the previous one's. */
export async function seedRecords(
  app: INestApplication,
  { owner, locations }: DemoOrganization,
  nowMs: number,
): Promise<void> {
  const vendorIds = await seedVendors(app, owner);
  for (const [index, location] of locations.entries()) {
    const referenceDate = addDays(getLocalDate(nowMs, location.timeZone), -5 * index * (index + 1));
    await seedDocuments(location, referenceDate);

    const { client } = location.manager;
    for (const { category, intervalDays, daysSinceVisit } of SERVICES) {
      const date = addDays(referenceDate, -daysSinceVisit);
      const vendorId = vendorIds.get(`${location.city} ${category}`);
      const { id } = await client.post('/services', {
        locationId: location.id,
        category,
        intervalDays,
        vendorId,
        lastDoneAt: addDays(date, -intervalDays),
      });
      await client.post(`/services/${id}/done`, {
        date,
        attachmentIds: await uploadCertificate(client, category),
      });
    }
  }
}

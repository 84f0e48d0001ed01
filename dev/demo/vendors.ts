import type { INestApplication } from '@nestjs/common';
import { insertDirectoryVendors } from '@sidetowel/server/vendors/insert-directory-vendors.sql';
import type { Vendor } from '@sidetowel/shared';
import { EntityManager } from 'typeorm';
import type { JsonClient } from '../server/json-client';
import { SERVICES } from './services';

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

/** Fills the directory, and returns the organization's own vendors: one per city and service. */
export async function seedVendors(app: INestApplication, owner: JsonClient): Promise<Vendor[]> {
  const serviceVendors: Vendor[] = [];
  for (const city of Object.keys(AREA_CODES)) {
    const directory = DIRECTORY_VENDORS.map((vendor, index) => ({
      ...vendor,
      city,
      phone: createPhoneNumber(city, 40 + index),
    }));
    await insertDirectoryVendors(app.get(EntityManager), directory);
    for (const [index, { category, vendorName }] of SERVICES.entries()) {
      const vendor = await owner.post<Vendor>('/vendors', {
        name: vendorName,
        category,
        city,
        phone: createPhoneNumber(city, 10 + index),
      });
      serviceVendors.push(vendor);
    }
  }
  return serviceVendors;
}

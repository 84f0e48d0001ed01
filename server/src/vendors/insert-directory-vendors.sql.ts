import { normalizeSearchText, type VendorFields } from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';

const INSERT_SQL = `
  INSERT INTO vendors (shared, name, category, city, city_key, phone)
  SELECT TRUE, * FROM unnest($1::text[], $2::text[], $3::text[], $4::text[], $5::text[])
  ON CONFLICT DO NOTHING
  RETURNING id`;

/** Adds `vendors` to the shared directory in one statement, and returns how many were new. */
export async function insertDirectoryVendors(
  database: EntityManager,
  vendors: VendorFields[],
): Promise<number> {
  const insertedRows = await database.query<unknown[]>(INSERT_SQL, [
    vendors.map(vendor => vendor.name),
    vendors.map(vendor => vendor.category),
    vendors.map(vendor => vendor.city),
    vendors.map(vendor => normalizeSearchText(vendor.city)),
    vendors.map(vendor => vendor.phone),
  ]);
  return insertedRows.length;
}

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import {
  findStandardServiceCategory,
  OTHER_SERVICE_CATEGORY,
  type VendorFields,
} from '@sidetowel/shared';
import { config as loadDotenv } from 'dotenv';
import pluralize from 'pluralize';
import { DataSource } from 'typeorm';
import { createDataSourceOptions } from '../database/data-source-options';
import { migrateDatabase } from '../database/migrate';
import { insertDirectoryVendors } from './insert-directory-vendors.sql';
import { parseVendorCsv } from './parse-vendor-csv';

const USAGE = 'Usage: npm run vendors:import -- FILE.csv (columns: name, category, city, phone)';

function printSummary(vendors: VendorFields[], addedCount: number): void {
  const duplicateCount = vendors.length - addedCount;
  process.stdout.write(
    `Added ${pluralize('vendor', addedCount, true)}; ${duplicateCount} already in the directory.\n`,
  );
  const categories = new Set(vendors.map(vendor => vendor.category));
  const customCategories = [...categories].filter(name => !findStandardServiceCategory(name));
  if (customCategories.length > 0) {
    process.stdout.write(
      `Listed under "${OTHER_SERVICE_CATEGORY}": ${customCategories.join(', ')}.\n`,
    );
  }
}

async function importVendors(): Promise<void> {
  const [fileName, ...extraArguments] = process.argv.slice(2);
  if (!fileName || fileName === '--help' || extraArguments.length > 0) throw new Error(USAGE);
  loadDotenv({ quiet: true });
  // npm runs scripts in the project root; INIT_CWD is the directory where the command was typed.
  const { DATABASE_URL, INIT_CWD = '.' } = process.env;
  if (!DATABASE_URL) throw new Error('DATABASE_URL must be set.');

  const vendors = parseVendorCsv(await readFile(path.resolve(INIT_CWD, fileName)));
  const dataSource = await new DataSource(createDataSourceOptions(DATABASE_URL))
    .initialize()
    .catch((error: NodeJS.ErrnoException) => {
      throw new Error(`Cannot connect to DATABASE_URL: ${error.message || error.code}`);
    });
  try {
    await migrateDatabase(dataSource);
    printSummary(vendors, await insertDirectoryVendors(dataSource.manager, vendors));
  } finally {
    await dataSource.destroy();
  }
}

importVendors().catch((error: Error) => {
  process.stderr.write(`${error.message}\nNothing was imported.\n`);
  process.exitCode = 1;
});

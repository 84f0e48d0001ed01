import { createTextSchema, MAX_NAME_LENGTH, normalizeSearchText } from '../common';

/** The categories that the app offers for services and vendors. Any other text is also valid. */
export const SERVICE_CATEGORIES = [
  'Refrigeration',
  'Hood cleaning',
  'Pest control',
  'Plumbing',
  'Grease trap',
  'Fire suppression',
  'Fire extinguishers',
  'Fire inspection',
  'Health inspection',
  'Ice machine',
  'Backflow test',
  'HVAC',
  'Electrical',
  'Equipment repair',
] as const;
export type StandardServiceCategory = (typeof SERVICE_CATEGORIES)[number];

/** As a filter, this matches every category outside `SERVICE_CATEGORIES`. */
export const OTHER_SERVICE_CATEGORY = 'Other';

/** Common practice rather than law, so each service can override its interval. */
const DEFAULT_INTERVAL_DAYS: Partial<Record<StandardServiceCategory, number>> = {
  'Hood cleaning': 90,
  'Pest control': 30,
  'Grease trap': 90,
  'Fire suppression': 180,
  'Fire extinguishers': 365,
  'Fire inspection': 365,
  'Ice machine': 180,
  'Backflow test': 365,
};

const CATEGORIES_BY_KEY = new Map(
  SERVICE_CATEGORIES.map(category => [normalizeSearchText(category), category]),
);

/** Ignores case and separators: "hood_cleaning" finds "Hood cleaning". */
export function findStandardServiceCategory(text: string): StandardServiceCategory | undefined {
  return CATEGORIES_BY_KEY.get(normalizeSearchText(text.replace(/[_-]/g, ' ')));
}

export function getDefaultIntervalDays(category: string): number | undefined {
  const standardCategory = findStandardServiceCategory(category);
  return standardCategory && DEFAULT_INTERVAL_DAYS[standardCategory];
}

export const serviceCategorySchema = createTextSchema(MAX_NAME_LENGTH, 'Choose the kind of service')
  .min(1, 'Enter the kind of service')
  .overwrite(text => findStandardServiceCategory(text) ?? text);

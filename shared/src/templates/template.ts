import { createRequiredTextSchema } from '../common';
import type { Role } from '../users/roles';
import type { Category } from './category';
import type { Schedule } from './recurrence';

export const ITEM_TYPES = ['check', 'temp', 'text', 'photo'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const MAX_TEMPLATE_ITEMS = 200;
const MAX_ITEM_ID_LENGTH = 64;

/**
 * Unique within one template, so it need not be a UUID. The app uses it as an object key, which
 * excludes inherited property names such as "constructor".
 */
export const itemIdSchema = createRequiredTextSchema(
  MAX_ITEM_ID_LENGTH,
  'Send the item’s id as text',
).refine(id => !(id in Object.prototype), 'This id is reserved. Choose another');

export interface TemplateItem {
  id: string;
  label: string;
  type: ItemType;
  /** °F. Null unless `type` is `temp`. */
  minTemp: number | null;
  maxTemp: number | null;
  required: boolean;
}

interface TemplateContent {
  version: number;
  title: string;
  category: Category;
  instructions: string;
  items: TemplateItem[];
}

/** The immutable content of one version of a template: what a run is shown and judged by. */
export interface TemplateVersion extends TemplateContent {
  templateId: string;
}

export interface Template extends TemplateContent, Schedule {
  id: string;
  orgId: string;
  /** Null opens a task at the start of its due day. */
  opensHoursBefore: number | null;
  /** When `equipmentIds` is not empty, these are the locations of that equipment. */
  locationIds: string[];
  equipmentIds: string[];
  defaultAssigneeId: string | null;
  defaultRole: Role | null;
  archived: boolean;
}

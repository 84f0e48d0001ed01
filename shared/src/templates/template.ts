import type { Role } from '../users/roles';
import type { Category } from './category';
import type { Schedule } from './recurrence';

export const ITEM_TYPES = ['check', 'temp', 'text', 'photo'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const MAX_TEMPLATE_ITEMS = 200;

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

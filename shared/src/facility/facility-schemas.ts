import { z } from 'zod';
import {
  createTextSchema,
  locationPageQuerySchema,
  MAX_NAME_LENGTH,
  type PageQuery,
} from '../common';

export const locationIdSchema = z.uuid('Choose a location').toLowerCase();

/** A record matches when it contains every word of `search`. */
export const searchPageQuerySchema = locationPageQuerySchema.extend({
  search: createTextSchema(MAX_NAME_LENGTH).optional(),
});

/** A list query without its paging parameters. */
export type ListFilters<Query extends PageQuery> = Omit<Query, keyof PageQuery>;

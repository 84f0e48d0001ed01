import { z } from 'zod';
import { createQueryIntegerSchema, idSchema } from './field-schemas';

const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: createQueryIntegerSchema(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

/** Without `locationId`, a list covers every location that the caller can access. */
export const locationPageQuerySchema = pageQuerySchema.extend({ locationId: idSchema.optional() });
export type LocationPageQuery = z.output<typeof locationPageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

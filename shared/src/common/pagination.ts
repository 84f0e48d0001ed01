import { z } from 'zod';
import { idSchema } from './field-schemas';

const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;

const limitMessage = `Use a whole number from 1 to ${MAX_PAGE_SIZE}`;

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce
    .number(limitMessage)
    .int(limitMessage)
    .min(1, limitMessage)
    .max(MAX_PAGE_SIZE, limitMessage)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

/** Without `locationId`, a list covers every location that the caller can access. */
export const locationPageQuerySchema = pageQuerySchema.extend({ locationId: idSchema.optional() });
export type LocationPageQuery = z.output<typeof locationPageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

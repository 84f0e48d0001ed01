import type { Page, PageQuery } from '@sidetowel/shared';
import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';
import { InvalidFieldsException } from './exceptions';

interface PageOrder<Entity> {
  /** Non-null properties of the main entity. `id` is appended to make the order total. */
  by: (keyof Entity & string)[];
  direction?: 'ASC' | 'DESC';
}

const cursorValuesSchema = z.array(z.union([z.string(), z.number(), z.boolean()]));

function encodeCursor(values: unknown[]): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

function decodeCursor(cursor: string, valueCount: number): unknown[] {
  try {
    return cursorValuesSchema
      .length(valueCount)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new InvalidFieldsException({ cursor: 'Use the nextCursor of the previous page' });
  }
}

/** Fetches one keyset page, whose cost does not depend on its position in the list. */
export async function fetchPage<Entity extends ObjectLiteral>(
  query: SelectQueryBuilder<Entity>,
  { cursor, limit }: PageQuery,
  { by, direction = 'ASC' }: PageOrder<Entity>,
  loadRows = (pageQuery: SelectQueryBuilder<Entity>) => pageQuery.getMany(),
): Promise<Page<Entity>> {
  const properties = [...by, 'id'];
  const columns = properties.map(property => `${query.alias}.${property}`);
  if (cursor) {
    query.andWhere(
      `(${columns.join(', ')}) ${direction === 'ASC' ? '>' : '<'} (:...cursorValues)`,
      {
        cursorValues: decodeCursor(cursor, columns.length),
      },
    );
  }
  for (const column of columns) query.addOrderBy(column, direction);

  const rows = await loadRows(query.limit(limit + 1));
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = lastItem !== undefined && rows.length > limit;
  return {
    items,
    nextCursor: hasNextPage ? encodeCursor(properties.map(property => lastItem[property])) : null,
  };
}

export function mapPage<Source, Item>(
  page: Page<Source>,
  toItem: (source: Source) => Item,
): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}

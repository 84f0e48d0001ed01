import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';

/** One aggregate per key of `conditions`, which counts the rows that match its SQL condition. */
export function listCountColumns(conditions: Record<string, string>): string[] {
  return Object.entries(conditions).map(
    ([name, condition]) => `COUNT(*) FILTER (WHERE ${condition}) AS "${name}"`,
  );
}

/** Counts the rows of `query` that match each of `conditions`, in one scan. */
export async function countRows<Name extends string>(
  query: SelectQueryBuilder<ObjectLiteral>,
  conditions: Record<Name, string>,
): Promise<Record<Name, number>> {
  // An aggregate without GROUP BY always returns one row.
  return (await query.select(listCountColumns(conditions)).getRawOne()) as Record<Name, number>;
}

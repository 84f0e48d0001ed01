import { normalizeSearchText } from '@sidetowel/shared';
import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';

/** The SQL form of matchesSearch: every word of `search` must occur in one of `columns`. */
export function applySearch(
  query: SelectQueryBuilder<ObjectLiteral>,
  columns: string[],
  search: string | undefined,
): void {
  if (!search) return;
  const text = `concat_ws(' ', ${columns.join(', ')})`;
  const normalizedText = `lower(regexp_replace(normalize(${text}, NFD), '[\\u0300-\\u036f.]', '', 'g'))`;
  const searchPatterns = normalizeSearchText(search)
    .split(' ')
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  query.andWhere(`${normalizedText} LIKE ALL(:searchPatterns)`, { searchPatterns });
}

import type { SelectQueryBuilder } from 'typeorm';
import { TemplateEntity } from './entities/template.entity';

type TemplateRow = Omit<TemplateEntity, 'locationIds'> & { locationIds: string[] | null };

// Formatting UUIDs is most of the cost of a chain's list, and its templates mostly share their
// locations. So a row has null instead of a list that equals the previous row's.
const CHANGED_LOCATION_IDS = `NULLIF(
  template.location_ids,
  lag(template.location_ids) OVER (ORDER BY template.title, template.id)
)`;

/** Equivalent to `query.getMany()`, for a query aliased `template` and ordered by title and id. */
export async function loadTemplates(
  query: SelectQueryBuilder<TemplateEntity>,
): Promise<TemplateEntity[]> {
  query.select(CHANGED_LOCATION_IDS, 'locationIds');
  for (const { propertyName } of query.dataSource.getMetadata(TemplateEntity).columns) {
    if (propertyName !== 'locationIds') query.addSelect(`template.${propertyName}`, propertyName);
  }
  let locationIds: string[] = [];
  return (await query.getRawMany<TemplateRow>()).map(row => {
    locationIds = row.locationIds ?? locationIds;
    return { ...row, locationIds };
  });
}

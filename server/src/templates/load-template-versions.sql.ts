import type { TemplateVersion } from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';

const LOAD_VERSIONS_SQL = `
  SELECT template_id AS "templateId", version, title, category, instructions, items
  FROM template_versions
  WHERE (template_id, version) IN (SELECT * FROM unnest($1::uuid[], $2::integer[]))`;

/** Loads the distinct versions of `records`: tasks or runs that the caller has already scoped. */
export function loadTemplateVersions(
  database: EntityManager,
  records: { templateId: string; templateVersion: number }[],
): Promise<TemplateVersion[]> {
  return database.query(LOAD_VERSIONS_SQL, [
    records.map(record => record.templateId),
    records.map(record => record.templateVersion),
  ]);
}

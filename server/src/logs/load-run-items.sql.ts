import type { Answer, Run, TemplateItem, TemplateVersion } from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';

export interface AnsweredItem {
  item: TemplateItem;
  answer: Answer;
}

/** Keyed by `getVersionKey`. */
export type ItemsByVersion = Map<string, TemplateItem[]>;

type VersionRow = Pick<TemplateVersion, 'templateId' | 'version' | 'items'>;

const LOAD_ITEMS_SQL = `
  SELECT template_id AS "templateId", version, items FROM template_versions
  WHERE (template_id, version) IN (SELECT * FROM unnest($1::uuid[], $2::integer[]))`;

function getVersionKey(templateId: string, version: number): string {
  return `${templateId} ${version}`;
}

/** Loads the items of the template versions that the authors of `runs` saw. */
export async function loadRunItems(database: EntityManager, runs: Run[]): Promise<ItemsByVersion> {
  const rows = await database.query<VersionRow[]>(LOAD_ITEMS_SQL, [
    runs.map(run => run.templateId),
    runs.map(run => run.templateVersion),
  ]);
  return new Map(rows.map(row => [getVersionKey(row.templateId, row.version), row.items]));
}

/** Pairs each answer of `run` with its item, in item order. */
export function listAnsweredItems(run: Run, itemsByVersion: ItemsByVersion): AnsweredItem[] {
  const items = itemsByVersion.get(getVersionKey(run.templateId, run.templateVersion)) ?? [];
  const answersByItemId = new Map(run.answers.map(answer => [answer.itemId, answer]));
  return items.flatMap(item => {
    const answer = answersByItemId.get(item.id);
    return answer ? [{ item, answer }] : [];
  });
}

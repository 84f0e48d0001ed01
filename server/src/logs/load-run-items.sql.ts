import type { Answer, Run, TemplateItem, TemplateVersion } from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';

export interface AnsweredItem {
  item: TemplateItem;
  answer: Answer;
}

export type WithAnsweredItems<Base extends Run> = Base & { answeredItems: AnsweredItem[] };

type VersionRow = Pick<TemplateVersion, 'templateId' | 'version' | 'items'>;

const LOAD_ITEMS_SQL = `
  SELECT template_id AS "templateId", version, items FROM template_versions
  WHERE (template_id, version) IN (SELECT * FROM unnest($1::uuid[], $2::integer[]))`;

function getVersionKey(templateId: string, version: number): string {
  return `${templateId} ${version}`;
}

/** Pairs each answer with its item in the template version that the run's author saw. */
export async function loadAnsweredItems<Base extends Run>(
  database: EntityManager,
  runs: Base[],
): Promise<WithAnsweredItems<Base>[]> {
  const rows = await database.query<VersionRow[]>(LOAD_ITEMS_SQL, [
    runs.map(run => run.templateId),
    runs.map(run => run.templateVersion),
  ]);
  const itemsByVersionKey = new Map(
    rows.map(row => [getVersionKey(row.templateId, row.version), row.items]),
  );

  return runs.map(run => {
    const items = itemsByVersionKey.get(getVersionKey(run.templateId, run.templateVersion)) ?? [];
    const answersByItemId = new Map(run.answers.map(answer => [answer.itemId, answer]));
    const answeredItems = items.flatMap(item => {
      const answer = answersByItemId.get(item.id);
      return answer ? [{ item, answer }] : [];
    });
    return { ...run, answeredItems };
  });
}

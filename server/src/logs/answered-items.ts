import type { Answer, Run, TemplateItem } from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';
import { loadTemplateVersions } from '../templates/load-template-versions.sql';

export interface AnsweredItem {
  item: TemplateItem;
  answer: Answer;
}

/** Keyed by `getVersionKey`. */
export type ItemsByVersion = Map<string, TemplateItem[]>;

function getVersionKey(templateId: string, version: number): string {
  return `${templateId} ${version}`;
}

/** Loads the items of the template versions that the authors of `runs` saw. */
export async function loadRunItems(database: EntityManager, runs: Run[]): Promise<ItemsByVersion> {
  const versions = await loadTemplateVersions(database, runs);
  return new Map(
    versions.map(({ templateId, version, items }) => [getVersionKey(templateId, version), items]),
  );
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

import { pickChangedFields } from '../../../components/forms/changed-fields';
import type { TemplateFields } from './template-form';

type FieldName = keyof TemplateFields;

const FIELD_LABELS: Record<FieldName, string> = {
  title: 'title',
  category: 'category',
  instructions: 'instructions',
  items: 'items',
  recurrence: 'schedule',
  dueTime: 'due time',
  opensHoursBefore: 'opening time',
  locationIds: 'locations',
  equipmentIds: 'equipment',
  defaultAssigneeId: 'assignee',
  defaultRole: 'assignee',
};

export function pickTemplateChanges(
  base: TemplateFields,
  edited: TemplateFields,
): Partial<TemplateFields> {
  const changes = pickChangedFields(base, edited);
  // The editor shows the person and the role as one choice, so they are saved together.
  const { defaultAssigneeId, defaultRole } = edited;
  const hasNewAssignee = 'defaultAssigneeId' in changes || 'defaultRole' in changes;
  return hasNewAssignee ? { ...changes, defaultAssigneeId, defaultRole } : changes;
}

/** True when saving `fields` would change `stored`. */
export function hasChanges(stored: TemplateFields, fields: Partial<TemplateFields>): boolean {
  return Object.keys(pickChangedFields(stored, fields)).length > 0;
}

function listLabels(changes: Partial<TemplateFields>): string[] {
  return [...new Set(Object.keys(changes).map(name => FIELD_LABELS[name as FieldName]))];
}

/** "title, items and due time". Hermes has no `Intl.ListFormat`. */
function joinLabels(labels: string[]): string {
  return labels.join(', ').replace(/, ([^,]+)$/, ' and $1');
}

/** Says what saving `ownChanges` would do to someone else's `otherChanges`. */
export function describeConflict(
  ownChanges: Partial<TemplateFields>,
  otherChanges: Partial<TemplateFields>,
): string {
  const ownLabels = listLabels(ownChanges);
  const otherLabels = listLabels(otherChanges);
  const replacedLabels = otherLabels.filter(label => ownLabels.includes(label));
  const cause =
    otherLabels.length > 0
      ? `They changed the ${joinLabels(otherLabels)} while you were editing.`
      : 'They saved a newer version while you were editing.';
  const effect =
    replacedLabels.length > 0
      ? `Saving replaces their ${joinLabels(replacedLabels)} with yours, and keeps the rest.`
      : 'Saving keeps their changes and adds yours.';
  return `${cause} ${effect}`;
}

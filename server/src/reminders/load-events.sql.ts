import type {
  Answer,
  CalendarDate,
  ReminderEvent,
  RunReminderEvent,
  TemplateItem,
} from '@sidetowel/shared';
import type { EntityManager } from 'typeorm';

/** The columns of a task or a run are null in the row of a kind that does not read them. */
type EventRow = Omit<ReminderEvent, 'createdAt'> & {
  id: string;
  personId: string | null;
  createdAt: Date;
  dueDate: CalendarDate;
  dueAt: Date;
  submittedAt: Date;
  answers: Answer[];
  items: TemplateItem[];
};

export interface LoadedEvent {
  event: ReminderEvent;
  /** The user whose name is `event.personName`. */
  personId: string | null;
}

const LOAD_EVENTS_SQL = `
  SELECT event.id, event.kind, event.subject_id AS "subjectId", event.created_at AS "createdAt",
         event.due_date AS "dueDate", location.id AS "locationId", location.name AS "locationName",
         COALESCE(task.time_zone, location.time_zone) AS "timeZone",
         COALESCE(document.name, service.category, concat_ws(' – ', version.title, equipment.name)) AS title,
         person.id AS "personId", COALESCE(person.name, document.holder_name) AS "personName",
         COALESCE(
           document.expires_at > event.due_date,
           service.next_due_at > event.due_date,
           run.id IS NULL AND task.completed_at IS NOT NULL
         ) AS "isResolved",
         task.due_at AS "dueAt", run.submitted_at AS "submittedAt", run.answers,
         CASE WHEN run.id IS NOT NULL THEN version.items END AS items
  FROM reminder_events event
  JOIN locations location ON location.id = event.location_id
  LEFT JOIN documents document ON document.id = event.document_id
  LEFT JOIN services service ON service.id = event.service_id
  LEFT JOIN task_runs run
    ON run.id = event.subject_id AND event.kind IN ('outOfRange', 'skippedItem')
  LEFT JOIN tasks task ON task.id = COALESCE(run.task_id, event.subject_id)
  LEFT JOIN template_versions version
    ON version.template_id = task.template_id
   AND version.version = COALESCE(run.template_version, task.template_version)
  LEFT JOIN equipment ON equipment.id = task.equipment_id
  LEFT JOIN users person ON person.id = COALESCE(run.author_id, task.assignee_id, document.holder_id)
  WHERE event.id = ANY($1)`;

function summarizeFlaggedAnswers(
  kind: RunReminderEvent['kind'],
  answers: Answer[],
  items: TemplateItem[],
): Pick<RunReminderEvent, 'answer' | 'flaggedAnswerCount'> {
  const flaggedAnswers = answers.filter(answer =>
    kind === 'outOfRange' ? answer.outOfRange : answer.skipReason,
  );
  const [first] = flaggedAnswers;
  return {
    answer: {
      label: items.find(item => item.id === first?.itemId)?.label ?? '',
      reading: typeof first?.value === 'number' ? first.value : null,
      note: first?.skipReason || first?.correctiveNote || '',
    },
    flaggedAnswerCount: flaggedAnswers.length,
  };
}

function toReminderEvent(row: Omit<EventRow, 'id' | 'personId'>): ReminderEvent {
  const { kind, createdAt, dueDate, dueAt, submittedAt, answers, items, ...columns } = row;
  const fields = { ...columns, createdAt: createdAt.toISOString() };
  switch (kind) {
    case 'taskDue':
    case 'taskOverdue':
      return { ...fields, kind, dueAt: dueAt.toISOString() };
    case 'outOfRange':
    case 'skippedItem':
      return {
        ...fields,
        ...summarizeFlaggedAnswers(kind, answers, items),
        kind,
        submittedAt: submittedAt.toISOString(),
      };
    case 'documentExpiry':
    case 'serviceDue':
      return { ...fields, kind, dueDate };
  }
}

/** Loads events by id with their present titles and names. The caller has already scoped `ids`. */
export async function loadEvents(
  database: EntityManager,
  ids: string[],
): Promise<Map<string, LoadedEvent>> {
  if (ids.length === 0) return new Map();
  const rows = await database.query<EventRow[]>(LOAD_EVENTS_SQL, [ids]);
  return new Map(
    rows.map(({ id, personId, ...row }) => [id, { event: toReminderEvent(row), personId }]),
  );
}

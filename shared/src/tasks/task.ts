import type { Category } from '../templates/category';
import type { TemplateVersion } from '../templates/template';
import type { CalendarDate } from '../time';
import type { Role } from '../users/roles';
import type { TaskInstants, TaskStatus } from './task-status';

export interface Task extends TaskInstants<string> {
  id: string;
  templateId: string;
  templateVersion: number;
  title: string;
  category: Category;
  itemCount: number;
  locationId: string;
  equipmentId: string | null;
  equipmentName: string | null;
  /** The location's zone when the task was scheduled. */
  timeZone: string;
  dueDate: CalendarDate;
  assigneeId: string | null;
  assigneeName: string | null;
  assigneeRole: Role | null;
  /** The status when the server answered. Screens call `getTaskStatus` with their own clock. */
  status: TaskStatus;
  completedAt: string | null;
  completedBy: string | null;
  completedByName: string | null;
  /** The run that completed the task, or its latest correction. */
  runId: string | null;
  /** That run's temperature in °F, when it has exactly one. */
  reading: number | null;
  outOfRange: boolean;
  skipped: boolean;
}

export type TaskDetail = Task & Pick<TemplateVersion, 'instructions' | 'items'>;

/** Changes whenever one of a location's current tasks does. */
export interface ScheduleRevision {
  revision: string;
}

/** What a phone caches to list and run a location's current tasks offline. */
export interface LocationSchedule extends ScheduleRevision {
  tasks: Task[];
  versions: TemplateVersion[];
}

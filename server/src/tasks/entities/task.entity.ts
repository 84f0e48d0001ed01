import type { CalendarDate, Category, Role } from '@sidetowel/shared';
import { Column, Entity, Index } from 'typeorm';
import { LocationRecord } from '../../scope/location-record';

// Only the location has a foreign key: it is what deletes tasks, and each key slows bulk inserts.
@Entity('tasks')
// Migrations define these two, because TypeORM cannot express NULLS NOT DISTINCT or INCLUDE.
@Index('tasks_occurrence_key', { synchronize: false })
@Index('tasks_location_due_date_index', { synchronize: false })
@Index(['orgId', 'dueDate'])
@Index(['equipmentId', 'dueDate'], { where: 'equipment_id IS NOT NULL' })
@Index(['dueAt'], { where: 'completed_at IS NULL AND NOT hidden' })
export class TaskEntity extends LocationRecord {
  @Column('uuid')
  templateId!: string;

  @Column('integer')
  templateVersion!: number;

  /** Every version that this task has had. A queued run may carry any of them. */
  @Column('integer', { array: true })
  templateVersions!: number[];

  @Column('text')
  category!: Category;

  @Column('uuid', { nullable: true })
  equipmentId!: string | null;

  @Column('text')
  timeZone!: string;

  @Column('date')
  dueDate!: CalendarDate;

  @Column('timestamptz')
  opensAt!: Date;

  /** The earliest `opensAt` that this task has had, since an offline phone may still show it. */
  @Column('timestamptz')
  earliestOpensAt!: Date;

  @Column('timestamptz')
  dueAt!: Date;

  @Column('timestamptz')
  overdueAt!: Date;

  @Column('timestamptz')
  missedAt!: Date;

  @Column('uuid', { nullable: true })
  assigneeId!: string | null;

  @Column('text', { nullable: true })
  assigneeRole!: Role | null;

  /** A manual assignment survives template edits. */
  @Column('boolean', { default: false })
  assignedManually!: boolean;

  /** Off the schedule, but kept so that a queued run can still complete it. */
  @Column('boolean', { default: false })
  hidden!: boolean;

  @Column('timestamptz', { nullable: true })
  completedAt!: Date | null;

  @Column('uuid', { nullable: true })
  completedBy!: string | null;

  @Column('boolean', { default: false })
  syncedLate!: boolean;

  /** The counted run or its latest correction. The columns below are copied from that run. */
  @Column('uuid', { nullable: true })
  runId!: string | null;

  @Column('double precision', { nullable: true })
  reading!: number | null;

  @Column('boolean', { default: false })
  outOfRange!: boolean;

  @Column('boolean', { default: false })
  skipped!: boolean;
}

import type { CalendarDate, ReminderKind } from '@sidetowel/shared';
import { Column, Entity, ForeignKey, Index } from 'typeorm';
import { DocumentEntity } from '../../documents/entities/document.entity';
import { LocationRecord } from '../../scope/location-record';
import { ServiceEntity } from '../../services/entities/service.entity';

/**
 * Records that an event has been announced, so that it is never announced again. It holds no text:
 * titles and names are joined when it is read.
 */
@Entity('reminder_events')
@Index(['subjectId', 'kind', 'dueDate', 'leadDays'], { unique: true })
@Index(['createdAt'])
@Index(['locationId'])
@Index(['documentId'], { where: 'document_id IS NOT NULL' })
@Index(['serviceId'], { where: 'service_id IS NOT NULL' })
export class ReminderEventEntity extends LocationRecord {
  @Column('text')
  kind!: ReminderKind;

  /** The id of the task, run, document or service. */
  @Column('uuid')
  subjectId!: string;

  /** Part of the unique key, so that a renewal starts a new series of reminders. */
  @Column('date')
  dueDate!: CalendarDate;

  /** See `getCurrentLeadDays`. Always 0 for a task or a run. */
  @Column('smallint')
  leadDays!: number;

  /** Repeats `subjectId`, so that deleting the document deletes its reminders. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => DocumentEntity, { onDelete: 'CASCADE' })
  documentId!: string | null;

  @Column('uuid', { nullable: true })
  @ForeignKey(() => ServiceEntity, { onDelete: 'CASCADE' })
  serviceId!: string | null;

  @Column('timestamptz')
  createdAt!: Date;
}

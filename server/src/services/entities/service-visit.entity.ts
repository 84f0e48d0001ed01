import type { CalendarDate } from '@sidetowel/shared';
import { Column, Entity, ForeignKey, Index } from 'typeorm';
import { HistoryRecord } from '../../users/history-record';
import { ServiceEntity } from './service.entity';

@Entity('service_visits')
@Index(['serviceId', 'date'], { unique: true })
export class ServiceVisitEntity extends HistoryRecord {
  @Column('uuid')
  @ForeignKey(() => ServiceEntity, { onDelete: 'CASCADE' })
  serviceId!: string;

  @Column('date')
  date!: CalendarDate;

  /** Copied, so that changing or deleting the vendor leaves the history unchanged. */
  @Column('text', { nullable: true })
  vendorName!: string | null;
}

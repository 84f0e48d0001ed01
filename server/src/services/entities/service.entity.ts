import type { CalendarDate } from '@sidetowel/shared';
import { Column, Entity, Index, JoinColumn, ManyToOne } from 'typeorm';
import { LocationRecord } from '../../scope/location-record';
import { VendorEntity } from '../../vendors/entities/vendor.entity';

@Entity('services')
@Index(['locationId', 'nextDueAt'])
@Index(['nextDueAt'])
@Index(['vendorId'])
export class ServiceEntity extends LocationRecord {
  @Column('text')
  category!: string;

  @Column('uuid', { nullable: true })
  vendorId!: string | null;

  @ManyToOne(() => VendorEntity, { onDelete: 'SET NULL' })
  @JoinColumn({ name: 'vendor_id' })
  vendor?: VendorEntity | null;

  @Column('integer')
  intervalDays!: number;

  /** The date of the latest visit. */
  @Column('date', { nullable: true })
  lastDoneAt!: CalendarDate | null;

  /** `lastDoneAt` plus `intervalDays`, or `firstDueAt` while there is no visit. */
  @Column('date')
  nextDueAt!: CalendarDate;

  /** Kept so that removing the only visit restores the due date. */
  @Column('date')
  firstDueAt!: CalendarDate;

  @Column('text', { default: '' })
  notes!: string;
}

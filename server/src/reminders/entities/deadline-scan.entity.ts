import type { CalendarDate } from '@sidetowel/shared';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { LocationEntity } from '../../locations/entities/location.entity';

/** The local date on which a location's documents and services were last checked for reminders. */
@Entity('deadline_scans')
export class DeadlineScanEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => LocationEntity, { onDelete: 'CASCADE' })
  locationId!: string;

  @Column('date')
  scannedDate!: CalendarDate;
}

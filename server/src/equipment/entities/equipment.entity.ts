import type { CalendarDate } from '@sidetowel/shared';
import { Column, Entity, Index } from 'typeorm';
import { LocationRecord } from '../../scope/location-record';

@Entity('equipment')
@Index(['locationId', 'name'])
@Index(['orgId', 'name'])
export class EquipmentEntity extends LocationRecord {
  @Column('text')
  name!: string;

  @Column('text')
  type!: string;

  @Column('date', { nullable: true })
  installDate!: CalendarDate | null;

  @Column('text', { default: '' })
  notes!: string;

  /** Retired equipment gets no new tasks and keeps its history. */
  @Column('boolean', { default: false })
  retired!: boolean;
}

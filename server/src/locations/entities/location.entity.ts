import type { CalendarDate, Location } from '@sidetowel/shared';
import { Column, Entity, Index } from 'typeorm';
import { OrganizationRecord } from '../../scope/organization-record';

@Entity('locations')
@Index(['orgId', 'name'])
export class LocationEntity extends OrganizationRecord implements Location {
  @Column('text')
  name!: string;

  @Column('text')
  city!: string;

  @Column('text')
  timeZone!: string;

  @Column('smallint', { array: true, default: '{}' })
  closedWeekdays!: number[];

  @Column('text', { array: true, default: '{}' })
  closedDates!: CalendarDate[];

  @Column('boolean', { default: false })
  archived!: boolean;
}

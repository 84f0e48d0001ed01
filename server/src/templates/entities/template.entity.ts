import type {
  Category,
  Recurrence,
  Role,
  Template,
  TemplateItem,
  TimeOfDay,
} from '@sidetowel/shared';
import { Column, Entity, Index } from 'typeorm';
import { OrganizationRecord } from '../../scope/organization-record';

@Entity('templates')
@Index(['orgId', 'title'])
export class TemplateEntity extends OrganizationRecord implements Template {
  @Column('integer')
  version!: number;

  @Column('text')
  title!: string;

  @Column('text')
  category!: Category;

  @Column('text')
  instructions!: string;

  @Column('jsonb')
  items!: TemplateItem[];

  @Column('jsonb')
  recurrence!: Recurrence;

  @Column('text')
  dueTime!: TimeOfDay;

  @Column('integer', { nullable: true })
  opensHoursBefore!: number | null;

  @Column('uuid', { array: true })
  locationIds!: string[];

  @Column('uuid', { array: true })
  equipmentIds!: string[];

  @Column('uuid', { nullable: true })
  defaultAssigneeId!: string | null;

  @Column('text', { nullable: true })
  defaultRole!: Role | null;

  @Column('boolean')
  archived!: boolean;
}

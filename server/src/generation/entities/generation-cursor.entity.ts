import type { CalendarDate } from '@sidetowel/shared';
import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { LocationEntity } from '../../locations/entities/location.entity';
import { TemplateEntity } from '../../templates/entities/template.entity';

/** How far a template has been generated at one location. */
@Entity('generation_cursors')
export class GenerationCursorEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => TemplateEntity, { onDelete: 'CASCADE' })
  templateId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => LocationEntity, { onDelete: 'CASCADE' })
  locationId!: string;

  @Column('date')
  generatedThrough!: CalendarDate;

  /** The location's next midnight, or null while the template is inactive there. */
  @Index()
  @Column('timestamptz', { nullable: true })
  nextGenerationAt!: Date | null;

  /** A date of the previous monthly rule, kept so that an edit does not skip its month. */
  @Column('date', { nullable: true })
  retainedDate!: CalendarDate | null;
}

import type { Category, TemplateItem, TemplateVersion } from '@sidetowel/shared';
import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { TemplateEntity } from './template.entity';

/** Rows are never updated. */
@Entity('template_versions')
export class TemplateVersionEntity implements TemplateVersion {
  @PrimaryColumn('uuid')
  @ForeignKey(() => TemplateEntity, { onDelete: 'CASCADE' })
  templateId!: string;

  @PrimaryColumn('integer')
  version!: number;

  @Column('text')
  title!: string;

  @Column('text')
  category!: Category;

  @Column('text')
  instructions!: string;

  @Column('jsonb')
  items!: TemplateItem[];
}

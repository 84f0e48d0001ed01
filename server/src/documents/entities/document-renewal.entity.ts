import type { CalendarDate } from '@sidetowel/shared';
import { Column, Entity, ForeignKey, Index } from 'typeorm';
import { HistoryRecord } from '../../users/history-record';
import { DocumentEntity } from './document.entity';

/** Owns the files that the document had before the renewal. */
@Entity('document_renewals')
@Index(['documentId'])
export class DocumentRenewalEntity extends HistoryRecord {
  @Column('uuid')
  @ForeignKey(() => DocumentEntity, { onDelete: 'CASCADE' })
  documentId!: string;

  @Column('date')
  previousExpiresAt!: CalendarDate;

  @Column('date')
  renewedOn!: CalendarDate;
}

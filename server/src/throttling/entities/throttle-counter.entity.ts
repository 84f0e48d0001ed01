import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The number of attempts in one fixed time window. */
@Entity('throttle_counters')
export class ThrottleCounterEntity {
  /** A hash, so that the table holds no email or IP address. */
  @PrimaryColumn('text')
  key!: string;

  @Column('integer')
  hitCount!: number;

  @Column('timestamptz')
  expiresAt!: Date;
}

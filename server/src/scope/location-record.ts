import { Column, JoinColumn, ManyToOne, PrimaryGeneratedColumn } from 'typeorm';
import { LocationEntity } from '../locations/entities/location.entity';

/** The base of an entity that belongs to one location and is deleted with it. */
export abstract class LocationRecord {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  /** Copied from the location, so that a scope check needs no join. */
  @Column('uuid')
  orgId!: string;

  @Column('uuid')
  locationId!: string;

  @ManyToOne(() => LocationEntity, { onDelete: 'CASCADE' })
  @JoinColumn({ name: 'location_id' })
  location!: LocationEntity;
}

import type { EntityManager } from 'typeorm';
import type { LocationEntity } from './entities/location.entity';

const UPDATE_TEMPLATES_SQL = `
  UPDATE templates SET
    location_ids = array_remove(location_ids, $2),
    equipment_ids = ARRAY(
      SELECT equipment_id FROM unnest(equipment_ids) AS equipment_id
      WHERE equipment_id NOT IN (SELECT id FROM equipment WHERE location_id = $2)
    )
  WHERE org_id = $1 AND $2 = ANY(location_ids)`;

const UPDATE_USERS_SQL = `
  UPDATE users SET location_ids = array_remove(location_ids, $2)
  WHERE org_id = $1 AND $2 = ANY(location_ids)`;

// An undelivered message would hold the code of a deleted invite.
const DELETE_ORPHANED_INVITES_SQL = `
  WITH deleted_invite AS (
    DELETE FROM invites WHERE org_id = $1 AND location_ids = ARRAY[$2::uuid]
    RETURNING contact, status
  )
  DELETE FROM outbox_messages
  WHERE org_id = $1 AND recipient IN (SELECT contact FROM deleted_invite WHERE status = 'sent')`;

const UPDATE_INVITES_SQL = `
  UPDATE invites SET location_ids = array_remove(location_ids, $2)
  WHERE org_id = $1 AND $2 = ANY(location_ids)`;

const STATEMENTS = [
  UPDATE_TEMPLATES_SQL,
  DELETE_ORPHANED_INVITES_SQL,
  UPDATE_INVITES_SQL,
  UPDATE_USERS_SQL,
];

/** Updates the id arrays, which no foreign key covers. Call it before deleting `location`. */
export async function removeLocationReferences(
  transaction: EntityManager,
  location: LocationEntity,
): Promise<void> {
  for (const sql of STATEMENTS) {
    await transaction.query(sql, [location.orgId, location.id]);
  }
}

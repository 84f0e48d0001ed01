import { z } from 'zod';
import { idListSchema, type FieldErrors } from '../common';
import { canManageLocations, roleSchema, type Access, type Role } from './roles';

/** Replaces the name of a user who has had their data deleted. */
export const FORMER_MEMBER_NAME = 'Former member';

const MAX_LISTED_LOCATIONS = 3;

/** A coworker. `email` and `phone` are null for a caller who cannot manage the team. */
export interface Member extends Access {
  id: string;
  name: string;
  email: string | null;
  phone: string | null;
}

export const updateMemberSchema = z
  .object({ role: roleSchema, locationIds: idListSchema })
  .partial();
export type UpdateMemberInput = z.output<typeof updateMemberSchema>;

/** An owner's `locationIds` is stored empty. */
export function normalizeAccess({ role, locationIds }: Access): Access {
  return { role, locationIds: role === 'owner' ? [] : locationIds };
}

export function findAccessErrors({ role, locationIds }: Access): FieldErrors | null {
  if (role === 'owner' || locationIds.length > 0) return null;
  return { locationIds: 'Choose at least one location' };
}

/** True when `actor` can grant `access`, and can manage a member or an invite that has it. */
export function canManageAccess(actor: Access, access: Access): boolean {
  if (actor.role === 'owner') return true;
  if (access.role === 'owner' || access.locationIds.length === 0) return false;
  return canManageLocations(actor, access.locationIds);
}

/** "All locations", "Airport, Downtown" or "12 locations". */
export function describeLocationAccess(role: Role, locationNames: string[]): string {
  if (role === 'owner') return 'All locations';
  if (locationNames.length > MAX_LISTED_LOCATIONS) return `${locationNames.length} locations`;
  return locationNames.join(', ') || 'No location';
}

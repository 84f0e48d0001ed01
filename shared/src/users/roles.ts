import { z } from 'zod';

export const ROLES = ['owner', 'manager', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  manager: 'Manager',
  staff: 'Staff',
};

export const roleSchema = z.enum(ROLES, 'Choose a role');

/** An owner accesses every location, whatever `locationIds` holds. */
export interface Access {
  role: Role;
  locationIds: string[];
}

export function canManage({ role }: Pick<Access, 'role'>): boolean {
  return role !== 'staff';
}

export function canAccessLocation(access: Access, locationId: string): boolean {
  return access.role === 'owner' || access.locationIds.includes(locationId);
}

/** True when a record that spans `locationIds` lies wholly within what `access` manages. */
export function canManageLocations(access: Access, locationIds: string[]): boolean {
  return canManage(access) && locationIds.every(id => canAccessLocation(access, id));
}

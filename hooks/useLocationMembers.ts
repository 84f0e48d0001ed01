import { canAccessLocation, type Member } from '@sidetowel/shared';
import { useListMembersQuery } from '../store/endpoints/members';

/** The members who can access `locationId`, or every member when it is undefined. */
export function useLocationMembers(locationId: string | undefined): Member[] {
  // Selects only the data, so that a refetch with no change causes no render.
  const { data: members = [] } = useListMembersQuery(undefined, {
    selectFromResult: ({ data }) => ({ data }),
  });
  return members.filter(member => !locationId || canAccessLocation(member, locationId));
}

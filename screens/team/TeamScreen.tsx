import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ChipRow } from '../../components/Chip';
import { FilterChip } from '../../components/FilterChip';
import { SearchField } from '../../components/forms/TextField';
import { MapPinIcon, PlusIcon, UserPlusIcon } from '../../components/icons';
import { StackScreen } from '../../components/layout/StackScreen';
import { GroupedList } from '../../components/lists/GroupedList';
import { NoMatchMessage } from '../../components/lists/NoMatchMessage';
import { getUsableData } from '../../components/QueryFallback';
import { StatusMessage } from '../../components/StatusMessage';
import { useLocations } from '../../hooks/useLocations';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { useListInvitesQuery } from '../../store/endpoints/invites';
import { useListMembersQuery } from '../../store/endpoints/members';
import { InviteRow } from './InviteRow';
import { MemberRow } from './MemberRow';
import { buildTeamSections } from './team-sections';

export function TeamScreen() {
  const navigation = useAppNavigation();
  const { organizationName } = useUser();
  const { locations } = useLocations();
  const [searchText, setSearchText] = useState('');
  const [locationId, setLocationId] = useState<string>();

  const membersQuery = useListMembersQuery();
  const invitesQuery = useListInvitesQuery();
  const members = getUsableData(membersQuery);
  const invites = getUsableData(invitesQuery);
  const query = {
    ...(invites ? membersQuery : invitesQuery),
    refetch: () => Promise.all([membersQuery.refetch(), invitesQuery.refetch()]),
  };
  const entryCount = members && invites ? members.length + invites.length : 0;

  function clearFilters() {
    setSearchText('');
    setLocationId(undefined);
  }

  const openInviteForm = () => navigation.navigate('InviteForm');
  const filters = (
    <>
      <SearchField label="Search team" value={searchText} onChangeText={setSearchText} />
      {locations.length > 1 && (
        <ChipRow>
          <FilterChip
            title="Location"
            anyLabel="Any location"
            icon={MapPinIcon}
            options={locations.map(({ id, name }) => ({ value: id, label: name }))}
            value={locationId}
            onChange={setLocationId}
          />
        </ChipRow>
      )}
    </>
  );

  return (
    <StackScreen
      title="Team"
      subtitle={organizationName}
      query={query}
      headerAction={
        invites && (
          <ActionButton label="Invite" icon={PlusIcon} size="small" onPress={openInviteForm} />
        )
      }
    >
      <GroupedList
        query={query}
        sections={buildTeamSections(members ?? [], invites ?? [], { searchText, locationId })}
        renderItem={entry =>
          'contact' in entry ? (
            <InviteRow key={entry.id} invite={entry} />
          ) : (
            <MemberRow member={entry} />
          )
        }
        header={entryCount > 0 && filters}
        footer={
          entryCount === 1 && (
            <StatusMessage
              icon={UserPlusIcon}
              title="It is only you so far"
              message="Invite your managers and staff, so every check has a name on it."
              action={{ label: 'Invite someone', onPress: openInviteForm }}
            />
          )
        }
        emptyMessage={<NoMatchMessage onClearFilters={clearFilters} />}
      />
    </StackScreen>
  );
}

import { matchesSearch, WEEKDAY_NAMES, type Location } from '@sidetowel/shared';
import { useState } from 'react';
import { SearchField } from '../../components/forms/TextField';
import { ArchiveIcon, MapPinIcon, StoreIcon } from '../../components/icons';
import { StackScreen } from '../../components/layout/StackScreen';
import { AddButton } from '../../components/lists/AddButton';
import { GroupedList } from '../../components/lists/GroupedList';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { NoMatchMessage } from '../../components/lists/NoMatchMessage';
import { Notice } from '../../components/Notice';
import { StatusMessage } from '../../components/StatusMessage';
import { Typography } from '../../components/Typography';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { useListLocationsQuery } from '../../store/endpoints/locations';
import { getTimeZoneLabel } from './time-zone-options';

function LocationRow({ location }: { location: Location }) {
  const { navigate } = useAppNavigation();
  const closedDayNames = location.closedWeekdays.map(weekday =>
    WEEKDAY_NAMES[weekday]?.slice(0, 3),
  );
  return (
    <ListRow
      icon={location.archived ? ArchiveIcon : StoreIcon}
      tone={location.archived ? 'neutral' : 'brand'}
      title={location.name}
      subtitle={joinDetails(location.city, getTimeZoneLabel(location.timeZone))}
      onPress={() => navigate('LocationForm', { locationId: location.id })}
    >
      {closedDayNames.length > 0 && (
        <Typography variant="caption" color="steel">
          Closed {closedDayNames.join(', ')}
        </Typography>
      )}
    </ListRow>
  );
}

export function LocationsScreen() {
  const { navigate } = useAppNavigation();
  const { role, organizationName } = useUser();
  const query = useListLocationsQuery();
  const [searchText, setSearchText] = useState('');

  const isOwner = role === 'owner';
  const locations = query.data ?? [];
  const matches = locations.filter(({ name, city }) =>
    matchesSearch(`${name} ${city}`, searchText),
  );

  return (
    <StackScreen
      title="Locations"
      subtitle={organizationName}
      query={query}
      headerAction={
        isOwner && <AddButton recordType="location" onPress={() => navigate('LocationForm')} />
      }
    >
      <GroupedList
        query={query}
        header={
          <>
            <SearchField label="Search locations" value={searchText} onChangeText={setSearchText} />
            {isOwner && locations.every(location => location.archived) && (
              <Notice message="Every location is archived, so no tasks are scheduled. Restore one or add another." />
            )}
          </>
        }
        sections={[
          { items: matches.filter(location => !location.archived) },
          { title: 'Archived', items: matches.filter(location => location.archived) },
        ]}
        renderItem={location => <LocationRow location={location} />}
        emptyMessage={
          locations.length > 0 ? (
            <NoMatchMessage onClearFilters={() => setSearchText('')} />
          ) : (
            <StatusMessage
              icon={MapPinIcon}
              title="No locations yet"
              message="Ask an owner to add you to one."
            />
          )
        }
      />
    </StackScreen>
  );
}

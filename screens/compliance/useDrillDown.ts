import type { CalendarDate, DayRange, TaskFilters, User } from '@sidetowel/shared';
import { joinDetails } from '../../components/lists/ListRow';
import { useLocations } from '../../hooks/useLocations';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { formatDayRange } from './compliance-text';

export function getAllLocationsLabel({ role }: User): string {
  return role === 'owner' ? 'All locations' : 'Your locations';
}

/** Returns a function that opens the tasks behind a compliance figure. */
export function useDrillDown(today: CalendarDate) {
  const navigation = useAppNavigation();
  const user = useUser();
  const { locationsById } = useLocations();

  /** Without `title`, the list is titled by its location. */
  return function openTasks(filters: TaskFilters & DayRange, title?: string): void {
    const location = filters.locationId ? locationsById.get(filters.locationId) : undefined;
    const locationLabel = location?.name ?? getAllLocationsLabel(user);
    navigation.navigate('FilteredTasks', {
      title: title ?? locationLabel,
      subtitle: joinDetails(title && locationLabel, formatDayRange(filters, today)),
      filters,
    });
  };
}

import type { CalendarDate, DayRange, TaskFilters } from '@sidetowel/shared';
import { joinDetails } from '../../components/lists/ListRow';
import { useAppNavigation } from '../../hooks/useNavigation';
import { formatDayRange } from './compliance-text';
import { useLocationLabels } from './useLocationLabels';

/** Returns a function that opens the tasks behind a compliance figure. */
export function useDrillDown(today: CalendarDate) {
  const navigation = useAppNavigation();
  const getLocationLabel = useLocationLabels();

  /** Without `title`, the list is titled by its location. */
  return function openTasks(filters: TaskFilters & DayRange, title?: string): void {
    const locationLabel = getLocationLabel(filters.locationId);
    navigation.navigate('FilteredTasks', {
      title: title ?? locationLabel,
      subtitle: joinDetails(title && locationLabel, formatDayRange(filters, today)),
      filters,
    });
  };
}

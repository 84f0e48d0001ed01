import { useMemo, useState } from 'react';
import { TabScreen, TabTitle } from '../../components/layout/TabScreen';
import { NoMatchMessage } from '../../components/lists/NoMatchMessage';
import { NoTasksMessage } from '../../components/tasks/NoTasksMessage';
import { useLocations } from '../../hooks/useLocations';
import { useNow } from '../../hooks/useNow';
import { useTaskGroups } from '../../hooks/useTaskGroups';
import { hasAnyFilter, TaskFilterChips, type ChosenFilters } from './TaskFilterChips';
import { TaskList } from './TaskList';

export function TasksScreen() {
  const now = useNow();
  const locationId = useLocations().selectedLocation?.id;
  const [chosenFilters, setChosenFilters] = useState<ChosenFilters>({});
  const filters = useMemo(
    () => ({ ...chosenFilters, locationId, current: true }),
    [chosenFilters, locationId],
  );
  const { query, groups } = useTaskGroups(filters, now);

  return (
    <TabScreen query={query}>
      <TaskList
        query={query}
        groups={groups}
        now={now}
        showsLocations={locationId === undefined}
        header={
          <>
            <TabTitle title="Tasks" />
            <TaskFilterChips filters={chosenFilters} onChange={setChosenFilters} />
          </>
        }
        emptyMessage={
          hasAnyFilter(chosenFilters) ? (
            <NoMatchMessage onClearFilters={() => setChosenFilters({})} />
          ) : (
            <NoTasksMessage />
          )
        }
      />
    </TabScreen>
  );
}

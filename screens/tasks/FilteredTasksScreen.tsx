import { CircleCheckIcon } from '../../components/icons';
import { StackScreen } from '../../components/layout/StackScreen';
import { StatusMessage } from '../../components/StatusMessage';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useNow } from '../../hooks/useNow';
import { useTaskGroups } from '../../hooks/useTaskGroups';
import { TaskList } from './TaskList';

/** The tasks behind a figure on another screen. */
export function FilteredTasksScreen() {
  const navigation = useAppNavigation();
  const { title, subtitle, filters } = useRouteParams<'FilteredTasks'>();
  const now = useNow();
  const { query, groups } = useTaskGroups(filters, now);

  return (
    <StackScreen title={title} subtitle={subtitle} query={query}>
      <TaskList
        query={query}
        groups={groups}
        now={now}
        showsLocations={filters.locationId === undefined}
        emptyMessage={
          <StatusMessage
            icon={CircleCheckIcon}
            title="No tasks here"
            action={{
              label: 'See all tasks',
              variant: 'secondary',
              onPress: () => navigation.popTo('Tabs', { screen: 'Tasks' }),
            }}
          />
        }
      />
    </StackScreen>
  );
}

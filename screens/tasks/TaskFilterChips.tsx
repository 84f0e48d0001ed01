import { CATEGORIES, CATEGORY_LABELS, TASK_GROUPS, type TaskFilters } from '@sidetowel/shared';
import { memo } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { FilterChip } from '../../components/FilterChip';
import { UserIcon } from '../../components/icons';
import { useLocationMembers } from '../../hooks/useLocationMembers';
import { useLocations } from '../../hooks/useLocations';
import { useUser } from '../../hooks/useUser';
import { TASK_GROUP_STYLES } from './TaskList';

export type ChosenFilters = Pick<TaskFilters, 'category' | 'assigneeId' | 'group'>;

const GROUP_OPTIONS = TASK_GROUPS.map(group => ({
  value: group,
  label: TASK_GROUP_STYLES[group].title,
}));

export function hasAnyFilter(filters: ChosenFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export const TaskFilterChips = memo(function TaskFilterChips({
  filters,
  onChange,
}: {
  filters: ChosenFilters;
  onChange(filters: ChosenFilters): void;
}) {
  const user = useUser();
  const { selectedLocation } = useLocations();
  const coworkerOptions = useLocationMembers(selectedLocation?.id)
    .filter(member => member.id !== user.id)
    .map(member => ({ value: member.id, label: member.name }));

  return (
    <ChipRow>
      <Chip
        label="All"
        role="checkbox"
        isSelected={!hasAnyFilter(filters)}
        onPress={() => onChange({})}
      />
      <FilterChip
        title="Assignee"
        anyLabel="Anyone"
        icon={UserIcon}
        options={[{ value: user.id, label: 'You' }, ...coworkerOptions]}
        value={filters.assigneeId}
        onChange={assigneeId => onChange({ ...filters, assigneeId })}
      />
      {CATEGORIES.map(category => (
        <Chip
          key={category}
          label={CATEGORY_LABELS[category]}
          role="checkbox"
          isSelected={filters.category === category}
          onPress={() =>
            onChange({ ...filters, category: filters.category === category ? undefined : category })
          }
        />
      ))}
      <FilterChip
        title="Status"
        anyLabel="Any status"
        options={GROUP_OPTIONS}
        value={filters.group}
        onChange={group => onChange({ ...filters, group })}
      />
    </ChipRow>
  );
});

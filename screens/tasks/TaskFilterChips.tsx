import {
  canAccessLocation,
  CATEGORIES,
  CATEGORY_LABELS,
  TASK_GROUPS,
  type TaskFilters,
} from '@sidetowel/shared';
import { Chip, ChipRow } from '../../components/Chip';
import { FilterChip } from '../../components/FilterChip';
import { UserIcon } from '../../components/icons';
import { useLocations } from '../../hooks/useLocations';
import { useUser } from '../../hooks/useUser';
import { useListMembersQuery } from '../../store/endpoints/members';
import { TASK_GROUP_STYLES } from './TaskList';

export type ChosenFilters = Pick<TaskFilters, 'category' | 'assigneeId' | 'group'>;

const GROUP_OPTIONS = TASK_GROUPS.map(group => ({
  value: group,
  label: TASK_GROUP_STYLES[group].title,
}));

export function hasAnyFilter(filters: ChosenFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function TaskFilterChips({
  filters,
  onChange,
}: {
  filters: ChosenFilters;
  onChange(filters: ChosenFilters): void;
}) {
  const user = useUser();
  const { selectedLocation } = useLocations();
  const { data: members = [] } = useListMembersQuery();
  const coworkerOptions = members
    .filter(
      member =>
        member.id !== user.id &&
        (!selectedLocation || canAccessLocation(member, selectedLocation.id)),
    )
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
      <FilterChip
        title="Status"
        anyLabel="Any status"
        options={GROUP_OPTIONS}
        value={filters.group}
        onChange={group => onChange({ ...filters, group })}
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
    </ChipRow>
  );
}

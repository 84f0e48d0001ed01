import type { ReminderFilters } from '@sidetowel/shared';
import { Chip, ChipRow } from '../../components/Chip';
import { FilterChip } from '../../components/FilterChip';
import { useUser } from '../../hooks/useUser';
import { KIND_APPEARANCES, listReceivedKinds } from './reminder-appearance';

interface InboxFilterChipsProps {
  filters: ReminderFilters;
  onChange(filters: ReminderFilters): void;
}

export function InboxFilterChips({ filters, onChange }: InboxFilterChipsProps) {
  const kinds = listReceivedKinds(useUser());
  return (
    <ChipRow>
      <Chip
        label="All"
        role="radio"
        isSelected={!filters.unread}
        onPress={() => onChange({ ...filters, unread: undefined })}
      />
      <Chip
        label="Unread"
        role="radio"
        isSelected={filters.unread}
        onPress={() => onChange({ ...filters, unread: true })}
      />
      <FilterChip
        title="Kind"
        anyLabel="Any kind"
        options={kinds.map(kind => ({ value: kind, label: KIND_APPEARANCES[kind].title }))}
        value={filters.kind}
        onChange={kind => onChange({ ...filters, kind })}
      />
    </ChipRow>
  );
}

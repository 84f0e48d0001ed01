import {
  DOCUMENT_KINDS,
  DOCUMENT_STATUS_LABELS,
  DOCUMENT_STATUSES,
  type DocumentKind,
  type DocumentListQuery,
} from '@sidetowel/shared';
import { Chip, ChipRow } from '../../components/Chip';
import { FilterChip } from '../../components/FilterChip';

export type DocumentFilters = Pick<DocumentListQuery, 'kind' | 'status'>;

const KIND_LABELS: Record<DocumentKind, string> = {
  food_handler: 'Food handler',
  license: 'Licenses',
  other: 'Other',
};

const STATUS_OPTIONS = DOCUMENT_STATUSES.map(status => ({
  value: status,
  label: DOCUMENT_STATUS_LABELS[status],
}));

interface DocumentFilterChipsProps {
  filters: DocumentFilters;
  onChange(filters: DocumentFilters): void;
}

export function DocumentFilterChips({ filters, onChange }: DocumentFilterChipsProps) {
  return (
    <ChipRow>
      <Chip
        label="All"
        role="checkbox"
        isSelected={!filters.kind && !filters.status}
        onPress={() => onChange({})}
      />
      <FilterChip
        title="Status"
        anyLabel="Any status"
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={status => onChange({ ...filters, status })}
      />
      {DOCUMENT_KINDS.map(kind => (
        <Chip
          key={kind}
          label={KIND_LABELS[kind]}
          role="checkbox"
          isSelected={filters.kind === kind}
          onPress={() => onChange({ ...filters, kind: filters.kind === kind ? undefined : kind })}
        />
      ))}
    </ChipRow>
  );
}

import type { CalendarDate, LogFilters } from '@sidetowel/shared';
import { Chip, ChipRow } from '../../components/Chip';
import { FilterChip } from '../../components/FilterChip';
import { ArchiveIcon } from '../../components/icons';
import { useLocations } from '../../hooks/useLocations';
import { useListTemplatesQuery } from '../../store/endpoints/templates';
import { CustomDateFields, DatePresetChip } from './DateFilterControls';

interface LogFilterControlsProps {
  /** `locationId` is set only for an archived location. The header's switcher selects the others. */
  filters: LogFilters;
  today: CalendarDate;
  onChange(filters: LogFilters): void;
}

export function LogFilterControls({ filters, today, onChange }: LogFilterControlsProps) {
  const { locationsById } = useLocations();
  const { data: templates = [] } = useListTemplatesQuery();
  // Not narrowed to the selected location, which keeps the runs of a template that it has left.
  const templateOptions = templates.map(({ id, title, archived }) => ({
    value: id,
    label: title,
    description: archived ? 'Archived' : undefined,
  }));
  const archivedLocationOptions = [...locationsById.values()]
    .filter(location => location.archived)
    .map(({ id, name }) => ({ value: id, label: name }));
  const updateFilters = (changes: LogFilters) => onChange({ ...filters, ...changes });

  return (
    <>
      <ChipRow>
        <DatePresetChip filters={filters} today={today} onChange={updateFilters} />
        <Chip
          label="Flagged only"
          role="checkbox"
          isSelected={filters.flagged}
          onPress={() => updateFilters({ flagged: filters.flagged ? undefined : true })}
        />
        <FilterChip
          title="Template"
          anyLabel="Any template"
          options={templateOptions}
          value={filters.templateId}
          onChange={templateId => updateFilters({ templateId })}
        />
        {archivedLocationOptions.length > 0 && (
          <FilterChip
            title="Archived location"
            anyLabel="Not archived"
            icon={ArchiveIcon}
            options={archivedLocationOptions}
            value={filters.locationId}
            onChange={locationId => updateFilters({ locationId })}
          />
        )}
      </ChipRow>
      <CustomDateFields filters={filters} onChange={updateFilters} />
    </>
  );
}

import { FormMultiSelectField } from '../../components/forms/FormSelectField';
import { listLocationOptions } from '../../components/forms/location-options';
import { MapPinIcon } from '../../components/icons';
import { useFormField } from '../../hooks/useFormField';
import { useLocations } from '../../hooks/useLocations';
import { filterByIds } from './template-locations';
import { summarizeLocations } from './template-text';

/** Edits the form's `locationIds`. An archived location is listed only while it is selected. */
export function LocationsRow() {
  const locationIds = useFormField<string[]>('locationIds').value;
  const locations = [...useLocations().locationsById.values()];
  return (
    <FormMultiSelectField
      variant="row"
      name="locationIds"
      label="Locations"
      icon={MapPinIcon}
      valueText={summarizeLocations(filterByIds(locations, locationIds)) || 'Choose locations'}
      hint="Each location gets its own tasks"
      options={listLocationOptions(locations, locationIds)}
    />
  );
}

import { FormSelectField } from '../../components/forms/FormSelectField';
import { listLocationOptions } from '../../components/forms/location-options';
import { MapPinIcon } from '../../components/icons';
import { useLocations } from '../../hooks/useLocations';

/** Hidden when there is only one location to choose. */
export function FormLocationField() {
  const { locations } = useLocations();
  if (locations.length === 1) return null;
  return (
    <FormSelectField
      name="locationId"
      label="Location"
      icon={MapPinIcon}
      options={listLocationOptions(locations)}
    />
  );
}

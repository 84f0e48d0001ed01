import { FormSelectField } from '../../components/forms/FormSelectField';
import { MapPinIcon } from '../../components/icons';
import { useLocations } from '../../hooks/useLocations';

/** The `locationId` of a new record: null under "All locations" when there are several. */
export function useDefaultLocationId(): string | null {
  const { locations, selectedLocation } = useLocations();
  const onlyLocation = locations.length === 1 ? locations[0] : undefined;
  return (selectedLocation ?? onlyLocation)?.id ?? null;
}

/** Hidden when there is only one location to choose. */
export function FormLocationField() {
  const { locations } = useLocations();
  if (locations.length === 1) return null;
  return (
    <FormSelectField
      name="locationId"
      label="Location"
      icon={MapPinIcon}
      options={locations.map(({ id, name, city }) => ({
        value: id,
        label: name,
        description: city,
      }))}
    />
  );
}

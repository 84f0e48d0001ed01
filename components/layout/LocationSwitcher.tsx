import pluralize from 'pluralize';
import { memo, useState } from 'react';
import { useLocations } from '../../hooks/useLocations';
import { useAppDispatch } from '../../hooks/useStore';
import { useUser } from '../../hooks/useUser';
import { ALL_LOCATIONS, locationSelected } from '../../store/session-slice';
import { Chip } from '../Chip';
import { MapPinIcon } from '../icons';
import { OptionSheet } from '../sheets/OptionSheet';

export const LocationSwitcher = memo(function LocationSwitcher() {
  const dispatch = useAppDispatch();
  const { role } = useUser();
  const { locations, selectedLocation, selectionLabel } = useLocations();
  const [isOpen, setIsOpen] = useState(false);

  const locationOptions = locations.map(({ id, name, city }) => ({
    value: id,
    label: name,
    description: city,
  }));
  const allOption = {
    value: ALL_LOCATIONS,
    label: 'All locations',
    description: pluralize('location', locations.length, true),
  };

  return (
    <>
      <Chip
        label={selectionLabel}
        accessibilityLabel={`Location: ${selectionLabel}`}
        icon={MapPinIcon}
        opensMenu
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Choose a location"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={role === 'owner' ? [allOption, ...locationOptions] : locationOptions}
        selectedValues={[selectedLocation?.id ?? ALL_LOCATIONS]}
        onSelect={selection => dispatch(locationSelected(selection))}
      />
    </>
  );
});

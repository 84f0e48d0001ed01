import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { MapPinIcon } from '../../components/icons';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { useLocations } from '../../hooks/useLocations';
import { useLocationLabels } from './useLocationLabels';

interface ReportLocationButtonProps {
  locationId: string | undefined;
  onChange(locationId: string | undefined): void;
}

/** Narrows the report without changing the location that the tabs show. */
export function ReportLocationButton({ locationId, onChange }: ReportLocationButtonProps) {
  const { locations } = useLocations();
  const getLocationLabel = useLocationLabels();
  const [isOpen, setIsOpen] = useState(false);
  if (locations.length < 2) return null;

  const values = [undefined, ...locations.map(location => location.id)];
  return (
    <>
      <IconButton
        icon={MapPinIcon}
        label={`Location: ${getLocationLabel(locationId)}`}
        color="stripe"
        isOutlined
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title="Show compliance for"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={values.map(value => ({ value, label: getLocationLabel(value) }))}
        selectedValues={[locationId]}
        onSelect={onChange}
      />
    </>
  );
}

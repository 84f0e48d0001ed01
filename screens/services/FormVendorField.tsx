import { skipToken } from '@reduxjs/toolkit/query';
import { useFormikContext } from 'formik';
import { useEffect } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { StoreIcon } from '../../components/icons';
import type { Option } from '../../components/sheets/OptionSheet';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useListLocalVendorsQuery } from '../../store/endpoints/vendors';
import { useVendorRecord } from '../vendors/useVendorRecord';

interface VendorFieldValues {
  locationId: string | null;
  category: string | null;
  vendorId: string | null;
}

/** Offers the vendors in the location's city, those of the chosen category first. */
export function FormVendorField() {
  const navigation = useAppNavigation();
  const { newVendorId } = useRouteParams<'ServiceForm'>();
  const { values, setFieldValue } = useFormikContext<VendorFieldValues>();
  const { category, locationId, vendorId } = values;
  const { vendor: selectedVendor } = useVendorRecord(vendorId ?? undefined);
  const { currentData: vendors = [] } = useListLocalVendorsQuery(locationId ?? skipToken);

  useEffect(() => {
    if (newVendorId) void setFieldValue('vendorId', newVendorId);
  }, [newVendorId, setFieldValue]);

  const sortedVendors = [
    ...vendors.filter(vendor => vendor.category === category),
    ...vendors.filter(vendor => vendor.category !== category),
  ];
  const options: Option<string | null>[] = [
    { value: null, label: 'No vendor' },
    ...sortedVendors.map(vendor => ({
      value: vendor.id,
      label: vendor.name,
      description: vendor.category,
    })),
  ];
  // The selected vendor may serve another city, such as after a change of location.
  if (selectedVendor && !vendors.some(vendor => vendor.id === selectedVendor.id)) {
    options.push({ value: selectedVendor.id, label: selectedVendor.name });
  }

  const openVendorForm = () =>
    navigation.navigate('VendorForm', {
      category: category ?? undefined,
      locationId: locationId ?? undefined,
      isForService: true,
    });

  return (
    <FormSelectField
      name="vendorId"
      label="Vendor"
      hint={locationId ? undefined : 'Choose a location to see the vendors in its city'}
      icon={StoreIcon}
      options={options}
      accessory={
        <ActionButton
          label="New"
          accessibilityLabel="New vendor"
          variant="text"
          size="small"
          className="mr-2"
          onPress={openVendorForm}
        />
      }
    />
  );
}

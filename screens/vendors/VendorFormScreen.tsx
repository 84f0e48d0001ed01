import {
  createVendorSchema,
  formatPhone,
  normalizeSearchText,
  type Vendor,
} from '@sidetowel/shared';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { MapPinIcon, PhoneIcon, StoreIcon } from '../../components/icons';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { useLocations } from '../../hooks/useLocations';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useCreateVendorMutation, useUpdateVendorMutation } from '../../store/endpoints/vendors';
import { RecordFormScreen } from '../facility/RecordFormScreen';
import { FormServiceCategoryField } from '../facility/FormServiceCategoryField';
import { useRecordForm } from '../facility/useRecordForm';
import { useVendorRecord } from './useVendorRecord';

/** Sorted, with the last spelling of each city. */
function listDistinctCities(cities: string[]): string[] {
  const citiesByKey = new Map(cities.map(city => [normalizeSearchText(city), city]));
  return [...citiesByKey.values()].sort();
}

function VendorForm({ vendor }: { vendor: Vendor | undefined }) {
  const navigation = useAppNavigation();
  const { category, locationId, isForService } = useRouteParams<'VendorForm'>();
  const { locations } = useLocations();
  const [createVendor] = useCreateVendorMutation();
  const [updateVendor] = useUpdateVendorMutation();

  // The city is picked, because a vendor is listed only where it matches a location's city.
  const cities = listDistinctCities(locations.map(location => location.city));
  const defaultCity =
    cities.length === 1 ? cities[0] : locations.find(({ id }) => id === locationId)?.city;
  const initialCity = vendor?.city ?? defaultCity ?? null;
  const selectableCities = initialCity ? listDistinctCities([...cities, initialCity]) : cities;

  const returnToService = ({ id }: Vendor) =>
    navigation.popTo('ServiceForm', { newVendorId: id }, { merge: true });

  const form = useRecordForm({
    initialValues: {
      name: vendor?.name ?? '',
      category: vendor?.category ?? category ?? null,
      phone: vendor ? formatPhone(vendor.phone) : '',
      city: initialCity,
      files: vendor?.attachments ?? [],
    },
    schema: createVendorSchema,
    save: (input, changes) =>
      (vendor ? updateVendor({ id: vendor.id, ...changes }) : createVendor(input)).unwrap(),
    successMessage: 'Vendor saved',
    closeForm: isForService ? returnToService : undefined,
  });

  return (
    <RecordFormScreen
      title={vendor ? 'Edit vendor' : 'Add vendor'}
      form={form}
      filesLabel="Contract or business card"
      submitLabel="Save vendor"
    >
      <FormTextField name="name" label="Name" icon={StoreIcon} autoCapitalize="words" />
      <FormServiceCategoryField />
      <FormTextField
        name="phone"
        label="Phone"
        hint="Outside the US and Canada, add the country code"
        icon={PhoneIcon}
        inputMode="tel"
      />
      <FormSelectField
        name="city"
        label="City served"
        hint="Your locations in this city will see the vendor"
        icon={MapPinIcon}
        options={selectableCities.map(city => ({ value: city, label: city }))}
      />
    </RecordFormScreen>
  );
}

export function VendorFormScreen() {
  const { vendorId } = useRouteParams<'VendorForm'>();
  const { query, vendor } = useVendorRecord(vendorId);
  if (vendorId && !vendor) return <FallbackScreen title="Edit vendor" query={query} />;
  return <VendorForm vendor={vendor} />;
}

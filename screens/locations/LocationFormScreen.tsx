import { createLocationSchema } from '@sidetowel/shared';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { GlobeIcon, MapPinIcon, StoreIcon } from '../../components/icons';
import { useApiForm } from '../../hooks/useApiForm';
import { useFeedback } from '../../hooks/useFeedback';
import { useLocations } from '../../hooks/useLocations';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import {
  useCreateLocationMutation,
  useUpdateLocationMutation,
} from '../../store/endpoints/locations';
import { getDeviceTimeZone, listTimeZoneOptions } from './time-zone-options';

export function LocationFormScreen() {
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const params = useRouteParams<'LocationForm'>();
  const { locationsById } = useLocations();
  const location = params && locationsById.get(params.locationId);
  const [createLocation] = useCreateLocationMutation();
  const [updateLocation] = useUpdateLocationMutation();

  const form = useApiForm({
    initialValues: location ?? { name: '', city: '', timeZone: getDeviceTimeZone() },
    schema: createLocationSchema,
    save: input =>
      (location ? updateLocation({ id: location.id, ...input }) : createLocation(input)).unwrap(),
    onSaved() {
      showToast('Location saved');
      if (navigation.canGoBack()) navigation.popTo('Tabs', { screen: 'Dashboard' });
    },
  });

  return (
    <FormScreen
      title={location ? 'Edit location' : 'Create location'}
      form={form}
      submitLabel="Save location"
    >
      <FormTextField
        name="name"
        label="Name"
        placeholder="Downtown"
        icon={StoreIcon}
        autoCapitalize="words"
      />
      <FormTextField
        name="city"
        label="City"
        hint="Used to find vendors nearby"
        icon={MapPinIcon}
        autoCapitalize="words"
      />
      <FormSelectField
        name="timeZone"
        label="Time zone"
        hint="Tasks are due by this clock"
        icon={GlobeIcon}
        options={listTimeZoneOptions(form.initialValues.timeZone)}
      />
    </FormScreen>
  );
}

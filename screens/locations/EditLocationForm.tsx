import { createLocationSchema, type Location } from '@sidetowel/shared';
import { pickChangedFields } from '../../components/forms/changed-fields';
import { FormScreen } from '../../components/forms/FormScreen';
import { ArchiveIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useApiForm, type ApiForm } from '../../hooks/useApiForm';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useSavedHandler } from '../../hooks/useSavedHandler';
import { useUser } from '../../hooks/useUser';
import { useSaveLocationMutation } from '../../store/endpoints/locations';
import { LocationFields } from './LocationFields';
import { LocationOwnerActions } from './LocationOwnerActions';

export function EditLocationForm({ location }: { location: Location }) {
  const navigation = useAppNavigation();
  const { role } = useUser();
  const [saveLocation] = useSaveLocationMutation();

  const form: ApiForm<Location> = useApiForm({
    initialValues: location,
    schema: createLocationSchema,
    save: input =>
      saveLocation({ id: location.id, ...pickChangedFields(form.initialValues, input) }).unwrap(),
    onSaved: useSavedHandler('Location saved', () =>
      navigation.popTo('Tabs', { screen: 'Dashboard' }),
    ),
  });

  return (
    <FormScreen
      title="Edit location"
      subtitle={location.name}
      form={form}
      submitLabel="Save location"
    >
      {location.archived && (
        <Notice
          icon={ArchiveIcon}
          message="This location is archived. It gets no new tasks, and its logs are kept."
        />
      )}
      <LocationFields initialTimeZone={form.initialValues.timeZone} />
      {role === 'owner' && <LocationOwnerActions location={location} />}
    </FormScreen>
  );
}

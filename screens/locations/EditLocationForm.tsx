import { createLocationSchema, type Location } from '@sidetowel/shared';
import { FormScreen } from '../../components/forms/FormScreen';
import { ArchiveIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useApiForm } from '../../hooks/useApiForm';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { useSaveLocationMutation } from '../../store/endpoints/locations';
import { LocationFields } from './LocationFields';
import { LocationOwnerActions } from './LocationOwnerActions';

export function EditLocationForm({ location }: { location: Location }) {
  const navigation = useAppNavigation();
  const { showToast } = useFeedback();
  const { role } = useUser();
  const [saveLocation] = useSaveLocationMutation();

  const form = useApiForm({
    initialValues: location,
    schema: createLocationSchema,
    save: input => saveLocation({ id: location.id, ...input }).unwrap(),
    onSaved() {
      showToast('Location saved');
      navigation.popTo('Tabs', { screen: 'Dashboard' });
    },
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

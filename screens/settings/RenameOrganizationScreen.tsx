import { renameOrganizationSchema } from '@sidetowel/shared';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { StoreIcon } from '../../components/icons';
import { useApiForm } from '../../hooks/useApiForm';
import { useSavedHandler } from '../../hooks/useSavedHandler';
import { useUser } from '../../hooks/useUser';
import { useRenameOrganizationMutation } from '../../store/endpoints/account';

export function RenameOrganizationScreen() {
  const { organizationName } = useUser();
  const [renameOrganization] = useRenameOrganizationMutation();
  const form = useApiForm({
    initialValues: { name: organizationName },
    schema: renameOrganizationSchema,
    save: input => renameOrganization(input).unwrap(),
    onSaved: useSavedHandler('Organization renamed'),
  });

  return (
    <FormScreen title="Rename organization" form={form} submitLabel="Save name">
      <FormTextField
        name="name"
        label="Restaurant or company"
        hint="Your team sees this in the app and in invites"
        icon={StoreIcon}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

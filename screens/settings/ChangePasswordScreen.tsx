import { changePasswordSchema } from '@sidetowel/shared';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormPasswordField } from '../../components/forms/FormTextField';
import { Notice } from '../../components/Notice';
import { useApiForm } from '../../hooks/useApiForm';
import { useChangePasswordMutation } from '../../store/endpoints/account';
import { useSavedHandler } from './useSavedHandler';

export function ChangePasswordScreen() {
  const [changePassword] = useChangePasswordMutation();
  const form = useApiForm({
    initialValues: { password: '', newPassword: '' },
    schema: changePasswordSchema,
    save: input => changePassword(input).unwrap(),
    onSaved: useSavedHandler('Password changed'),
  });

  return (
    <FormScreen title="Change password" form={form} submitLabel="Save password">
      <FormPasswordField label="Current password" />
      <FormPasswordField
        isNew
        name="newPassword"
        label="New password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <Notice message="You stay signed in here, and are signed out on your other devices." />
    </FormScreen>
  );
}

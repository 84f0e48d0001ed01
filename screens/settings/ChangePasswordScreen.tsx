import { changePasswordSchema } from '@sidetowel/shared';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormPasswordField } from '../../components/forms/FormTextField';
import { Notice } from '../../components/Notice';
import { useApiForm } from '../../hooks/useApiForm';
import { useSavedHandler } from '../../hooks/useSavedHandler';
import { useChangePasswordMutation } from '../../store/endpoints/account';

export function ChangePasswordScreen() {
  const [changePassword] = useChangePasswordMutation();
  const newPasswordRef = useRef<TextInput>(null);
  const form = useApiForm({
    initialValues: { password: '', newPassword: '' },
    schema: changePasswordSchema,
    save: input => changePassword(input).unwrap(),
    onSaved: useSavedHandler('Password changed'),
  });

  return (
    <FormScreen title="Change password" form={form} submitLabel="Save password">
      <FormPasswordField label="Current password" nextFieldRef={newPasswordRef} />
      <FormPasswordField
        ref={newPasswordRef}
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

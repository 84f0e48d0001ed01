import { signUpSchema } from '@sidetowel/shared';
import { FormScreen } from '../../components/forms/FormScreen';
import {
  FormEmailField,
  FormPasswordField,
  FormTextField,
} from '../../components/forms/FormTextField';
import { StoreIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppDispatch } from '../../hooks/useStore';
import { useSignUpMutation } from '../../store/endpoints/auth';
import { startSession } from '../../store/session-thunks';
import { FormNameField } from './FormNameField';

export function CreateAccountScreen() {
  const dispatch = useAppDispatch();
  const [signUp] = useSignUpMutation();
  const form = useApiForm({
    initialValues: { name: '', organizationName: '', email: '', password: '' },
    schema: signUpSchema,
    save: async input => dispatch(startSession(await signUp(input).unwrap())),
  });

  return (
    <FormScreen
      title="Sign up"
      subtitle="You will be the owner"
      form={form}
      submitLabel="Create account"
    >
      <FormNameField />
      <FormTextField
        name="organizationName"
        label="Restaurant or company"
        icon={StoreIcon}
        autoCapitalize="words"
      />
      <FormEmailField />
      <FormPasswordField isNew enterKeyHint="go" onSubmitEditing={form.submit} />
      <Notice message="Joining a team that already uses Sidetowel? Ask your manager for an invite instead." />
    </FormScreen>
  );
}

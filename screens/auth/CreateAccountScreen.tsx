import { signUpSchema } from '@sidetowel/shared';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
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
  const organizationRef = useRef<TextInput>(null);
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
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
      <FormNameField nextFieldRef={organizationRef} />
      <FormTextField
        ref={organizationRef}
        nextFieldRef={emailRef}
        name="organizationName"
        label="Restaurant or company"
        icon={StoreIcon}
        autoCapitalize="words"
      />
      <FormEmailField ref={emailRef} nextFieldRef={passwordRef} />
      <FormPasswordField ref={passwordRef} isNew enterKeyHint="go" onSubmitEditing={form.submit} />
      <Notice message="Joining a team that already uses Sidetowel? Ask your manager for an invite instead." />
    </FormScreen>
  );
}

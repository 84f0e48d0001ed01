import { RESET_CODE_LENGTH, RESET_CODE_TTL_MINUTES, resetPasswordSchema } from '@sidetowel/shared';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormPasswordField, FormTextField } from '../../components/forms/FormTextField';
import { KeyRoundIcon, MailIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useApiForm } from '../../hooks/useApiForm';
import { useAsyncAction, useFeedback } from '../../hooks/useFeedback';
import { useRouteParams } from '../../hooks/useNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import { useRequestResetCodeMutation, useResetPasswordMutation } from '../../store/endpoints/auth';
import { startSession } from '../../store/session-thunks';

export function EnterResetCodeScreen() {
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const { email } = useRouteParams<'EnterResetCode'>();
  const [requestResetCode] = useRequestResetCodeMutation();
  const [resetPassword] = useResetPasswordMutation();
  const passwordRef = useRef<TextInput>(null);
  const form = useApiForm({
    initialValues: { email, code: '', password: '' },
    schema: resetPasswordSchema,
    save: async input => dispatch(startSession(await resetPassword(input).unwrap())),
  });

  const [requestNewCode] = useAsyncAction(async () => {
    await requestResetCode({ email }).unwrap();
    showToast('Check your email for the newest code');
  });

  return (
    <FormScreen title="Choose a new password" form={form} submitLabel="Save and sign in">
      <Notice
        tone="brand"
        icon={MailIcon}
        message={`If ${email} has an account, a code is on its way. It works for ${RESET_CODE_TTL_MINUTES} minutes.`}
        action={{ label: 'Send a new code', onPress: requestNewCode }}
      />
      <FormTextField
        name="code"
        label="Code"
        placeholder={`${RESET_CODE_LENGTH} digits`}
        icon={KeyRoundIcon}
        inputMode="numeric"
        autoComplete="one-time-code"
        nextFieldRef={passwordRef}
      />
      <FormPasswordField
        ref={passwordRef}
        isNew
        label="New password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

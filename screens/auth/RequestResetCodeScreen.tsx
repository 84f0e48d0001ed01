import { requestResetCodeSchema } from '@sidetowel/shared';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormEmailField } from '../../components/forms/FormTextField';
import { Typography } from '../../components/Typography';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useRequestResetCodeMutation } from '../../store/endpoints/auth';

export function RequestResetCodeScreen() {
  const navigation = useAppNavigation();
  const [requestResetCode] = useRequestResetCodeMutation();
  const form = useApiForm({
    initialValues: useRouteParams<'RequestResetCode'>(),
    schema: requestResetCodeSchema,
    async save(input) {
      await requestResetCode(input).unwrap();
      return input.email;
    },
    onSaved: email => navigation.navigate('EnterResetCode', { email }),
  });

  return (
    <FormScreen title="Forgot password" form={form} submitLabel="Email me a code">
      <Typography color="steel">
        Enter the email you sign in with. We will send a code that lets you choose a new password.
      </Typography>
      <FormEmailField autoFocus enterKeyHint="send" onSubmitEditing={form.submit} />
    </FormScreen>
  );
}

import { previewInviteSchema } from '@sidetowel/shared';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { TicketIcon } from '../../components/icons';
import { Typography } from '../../components/Typography';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useLazyPreviewInviteQuery } from '../../store/endpoints/auth';

export function EnterInviteCodeScreen() {
  const navigation = useAppNavigation();
  const [previewInvite] = useLazyPreviewInviteQuery();
  const form = useApiForm({
    initialValues: { token: '' },
    schema: previewInviteSchema,
    async save(input) {
      await previewInvite(input).unwrap();
      return input.token;
    },
    onSaved: code => navigation.navigate('AcceptInvite', { code }),
  });

  return (
    <FormScreen title="I have an invite" form={form} submitLabel="Continue">
      <Typography color="steel">
        Enter the code from your invite, or paste the link you were sent.
      </Typography>
      <FormTextField
        name="token"
        label="Invite code"
        placeholder="XXXX-XXXX-XXXX"
        icon={TicketIcon}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}

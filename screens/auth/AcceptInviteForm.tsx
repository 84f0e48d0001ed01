import { acceptInviteSchema, type OpenInvitePreview } from '@sidetowel/shared';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormEmailField, FormPasswordField } from '../../components/forms/FormTextField';
import { useApiForm } from '../../hooks/useApiForm';
import { useAppDispatch } from '../../hooks/useStore';
import { useAcceptInviteMutation } from '../../store/endpoints/auth';
import { startSession } from '../../store/session-thunks';
import { FormNameField } from './FormNameField';
import { InviteSummaryCard } from './InviteSummaryCard';

export interface OpenInviteProps {
  code: string;
  preview: OpenInvitePreview;
}

export function AcceptInviteForm({ code, preview }: OpenInviteProps) {
  const dispatch = useAppDispatch();
  const [acceptInvite] = useAcceptInviteMutation();
  const form = useApiForm({
    initialValues: { token: code, name: '', email: preview.email ?? '', password: '' },
    schema: acceptInviteSchema,
    save: async input => dispatch(startSession(await acceptInvite(input).unwrap())),
  });

  return (
    <FormScreen title="Your invite" form={form} submitLabel="Join the team">
      <InviteSummaryCard preview={preview} />
      <FormNameField />
      <FormEmailField hint="You will sign in with this" readOnly={preview.email !== null} />
      <FormPasswordField isNew enterKeyHint="go" onSubmitEditing={form.submit} />
    </FormScreen>
  );
}

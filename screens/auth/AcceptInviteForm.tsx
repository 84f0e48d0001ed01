import { acceptInviteSchema, type OpenInvitePreview } from '@sidetowel/shared';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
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
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const form = useApiForm({
    initialValues: { token: code, name: '', email: preview.email ?? '', password: '' },
    schema: acceptInviteSchema,
    save: async input => dispatch(startSession(await acceptInvite(input).unwrap())),
  });
  const isEmailFixed = preview.email !== null;

  return (
    <FormScreen title="Your invite" form={form} submitLabel="Join the team">
      <InviteSummaryCard preview={preview} />
      <FormNameField nextFieldRef={isEmailFixed ? passwordRef : emailRef} />
      <FormEmailField
        ref={emailRef}
        nextFieldRef={passwordRef}
        hint="You will sign in with this"
        readOnly={isEmailFixed}
      />
      <FormPasswordField ref={passwordRef} isNew enterKeyHint="go" onSubmitEditing={form.submit} />
    </FormScreen>
  );
}

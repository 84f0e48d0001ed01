import { findAccessErrors, updateMemberSchema, type Member } from '@sidetowel/shared';
import { useRef } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { FormScreen } from '../../components/forms/FormScreen';
import { UserMinusIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useApiForm } from '../../hooks/useApiForm';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useSavedHandler } from '../../hooks/useSavedHandler';
import { useUser } from '../../hooks/useUser';
import { useRemoveMemberMutation, useUpdateMemberMutation } from '../../store/endpoints/members';
import { AccessFields } from './AccessFields';
import { MemberCard } from './MemberCard';

export function MemberForm({ member }: { member: Member }) {
  const { id, name, role, locationIds } = member;
  const navigation = useAppNavigation();
  const isCurrentUser = useUser().id === id;
  const [updateMember] = useUpdateMemberMutation();
  const [removeMember] = useRemoveMemberMutation();
  const isRemovedRef = useRef(false);

  const form = useApiForm({
    initialValues: { role, locationIds },
    schema: updateMemberSchema,
    findExtraErrors: values => findAccessErrors(values) ?? {},
    save: input => updateMember({ id, ...input }).unwrap(),
    onSaved: useSavedHandler('Changes saved'),
  });

  const [handleRemove, isRemoving] = useConfirmedAction({
    title: `Remove ${name}?`,
    message:
      'They lose access at once. Their open tasks become unassigned and invites from them are revoked. Their name stays on the work they logged.',
    confirmLabel: 'Remove',
    async action() {
      await removeMember(id).unwrap();
      isRemovedRef.current = true;
      if (navigation.isFocused()) navigation.goBack();
    },
    successMessage: `${name} was removed`,
  });

  return (
    <FormScreen
      title="Team member"
      // After a removal there are no changes left to confirm discarding.
      form={{ ...form, isSaved: () => form.isSaved() || isRemovedRef.current }}
      submitLabel="Save changes"
    >
      <MemberCard member={member} />
      <AccessFields />
      {isCurrentUser ? (
        <Notice message="This is you. If you give up a role or a location, someone else has to give it back." />
      ) : (
        <ActionButton
          label="Remove from team"
          variant="destructiveText"
          size="small"
          icon={UserMinusIcon}
          isLoading={isRemoving}
          onPress={handleRemove}
        />
      )}
    </FormScreen>
  );
}

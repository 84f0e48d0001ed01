import { findAccessErrors, updateMemberSchema, type Member } from '@sidetowel/shared';
import { useRef } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { FormScreen } from '../../components/forms/FormScreen';
import { UserMinusIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { useApiForm } from '../../hooks/useApiForm';
import { useAsyncAction, useFeedback } from '../../hooks/useFeedback';
import { useAppNavigation } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { useRemoveMemberMutation, useUpdateMemberMutation } from '../../store/endpoints/members';
import { AccessFields } from './AccessFields';
import { MemberCard } from './MemberCard';

export function MemberForm({ member }: { member: Member }) {
  const { id, name, role, locationIds } = member;
  const navigation = useAppNavigation();
  const { askConfirmation, showToast } = useFeedback();
  const isCurrentUser = useUser().id === id;
  const [updateMember] = useUpdateMemberMutation();
  const [removeMember, { isLoading: isRemoving }] = useRemoveMemberMutation();
  const isRemovedRef = useRef(false);

  const form = useApiForm({
    initialValues: { role, locationIds },
    schema: updateMemberSchema,
    findExtraErrors: values => findAccessErrors(values) ?? {},
    save: input => updateMember({ id, ...input }).unwrap(),
    onSaved() {
      showToast('Changes saved');
      navigation.goBack();
    },
  });

  const [handleRemove] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: `Remove ${name}?`,
      message:
        'They lose access at once. Their open tasks become unassigned and invites from them are revoked. Their name stays on the work they logged.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(id).unwrap();
    isRemovedRef.current = true;
    showToast(`${name} was removed`);
    navigation.goBack();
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

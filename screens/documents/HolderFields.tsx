import { canAccessLocation, ROLE_LABELS, type RenewableDocument } from '@sidetowel/shared';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { UserIcon } from '../../components/icons';
import type { Option } from '../../components/sheets/OptionSheet';
import { useFormField } from '../../hooks/useFormField';
import { useListMembersQuery } from '../../store/endpoints/members';

/** Links a member, or takes the name of a holder who has no account. */
export function HolderFields({ document }: { document: RenewableDocument | undefined }) {
  const { data: members = [] } = useListMembersQuery();
  const { value: locationId } = useFormField<string | null>('locationId');
  const { value: holderId } = useFormField<string | null>('holderId');

  const options: Option<string | null>[] = [
    { value: null, label: 'Not linked', description: 'Type a name instead' },
    ...members
      .filter(
        member => !locationId || member.id === holderId || canAccessLocation(member, locationId),
      )
      .map(({ id, name, role }) => ({ value: id, label: name, description: ROLE_LABELS[role] })),
  ];
  // The saved holder may have left the team or the location.
  if (document?.holderName && !options.some(option => option.value === document.holderId)) {
    options.push({ value: document.holderId, label: document.holderName });
  }

  return (
    <>
      <FormSelectField
        name="holderId"
        label="Team member"
        hint="A linked member can see it and gets its reminders"
        icon={UserIcon}
        options={options}
      />
      {holderId === null && (
        <FormTextField
          name="holderName"
          label="Holder’s name"
          placeholder="Optional"
          autoCapitalize="words"
        />
      )}
    </>
  );
}

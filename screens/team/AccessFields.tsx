import { ROLE_LABELS, type Role } from '@sidetowel/shared';
import { FormMultiSelectField, FormSelectField } from '../../components/forms/FormSelectField';
import { listLocationOptions } from '../../components/forms/location-options';
import { MapPinIcon, ShieldCheckIcon } from '../../components/icons';
import { useFormField } from '../../hooks/useFormField';
import { useLocations } from '../../hooks/useLocations';
import { useUser } from '../../hooks/useUser';

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
  staff: 'Completes tasks and logs temperatures',
  manager: 'Runs templates, records and the team at their locations',
  owner: 'Controls every location and the organization',
};

/** The `role` and `locationIds` fields, limited to what the signed-in user can grant. */
export function AccessFields() {
  const { locationsById } = useLocations();
  const grantableRoles: Role[] =
    useUser().role === 'owner' ? ['staff', 'manager', 'owner'] : ['staff', 'manager'];
  const selectedRole = useFormField<Role>('role').value;
  const selectedIds = useFormField<string[]>('locationIds').value;

  return (
    <>
      <FormSelectField
        name="role"
        label="Role"
        hint={ROLE_DESCRIPTIONS[selectedRole]}
        icon={ShieldCheckIcon}
        options={grantableRoles.map(role => ({
          value: role,
          label: ROLE_LABELS[role],
          description: ROLE_DESCRIPTIONS[role],
        }))}
      />
      {selectedRole !== 'owner' && (
        <FormMultiSelectField
          name="locationIds"
          label="Locations"
          hint="Other locations stay hidden"
          icon={MapPinIcon}
          options={listLocationOptions(locationsById.values(), selectedIds)}
        />
      )}
    </>
  );
}

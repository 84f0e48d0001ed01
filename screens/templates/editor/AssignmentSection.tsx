import {
  canAccessLocation,
  ROLE_LABELS,
  ROLES,
  type Equipment,
  type Location,
} from '@sidetowel/shared';
import { FormMultiSelectField, FormSelectField } from '../../../components/forms/FormSelectField';
import { RefrigeratorIcon, UserIcon, UsersIcon } from '../../../components/icons';
import { RowGroup } from '../../../components/lists/RowGroup';
import { SectionTitle } from '../../../components/SectionTitle';
import type { Option } from '../../../components/sheets/OptionSheet';
import { ANY_ROLE_LABELS } from '../../../components/tasks/task-text';
import { useFormField } from '../../../hooks/useFormField';
import { useLocations } from '../../../hooks/useLocations';
import { useListMembersQuery } from '../../../store/endpoints/members';
import { LocationsRow } from '../LocationsRow';
import { filterByIds } from '../template-locations';
import { summarizeLocations, summarizeNames } from '../template-text';

interface AssignmentSectionProps {
  equipment: Equipment[];
  /** The locations that get tasks with the form's current values. */
  taskLocations: Location[];
}

const ROLE_OPTIONS: Option<string | null>[] = [
  { value: null, label: 'Anyone', icon: UsersIcon },
  ...ROLES.map(role => ({ value: role, label: ANY_ROLE_LABELS[role], icon: UsersIcon })).reverse(),
];

function EquipmentRow({ equipment, taskLocations }: AssignmentSectionProps) {
  const { locationsById } = useLocations();
  const equipmentIds = useFormField<string[]>('equipmentIds').value;
  const names = filterByIds(equipment, equipmentIds).map(piece => piece.name);
  const emptyText = equipmentIds.length > 0 ? 'Linked equipment' : 'No equipment';
  return (
    <FormMultiSelectField
      variant="row"
      name="equipmentIds"
      label="Equipment"
      icon={RefrigeratorIcon}
      valueText={summarizeNames(names, 'piece') || emptyText}
      hint={
        names.length > 0 && taskLocations.length > 0
          ? `One task per piece, at ${summarizeLocations(taskLocations)}`
          : 'Optional. One task per piece'
      }
      options={equipment.map(({ id, name, locationId, retired }) => ({
        value: id,
        label: name,
        description: retired ? 'Retired' : locationsById.get(locationId)?.name,
      }))}
    />
  );
}

function AssigneeRow({ taskLocations }: Pick<AssignmentSectionProps, 'taskLocations'>) {
  const { data: members = [] } = useListMembersQuery();
  const assignee = useFormField<string | null>('assignee').value;
  const { error } = useFormField('defaultAssigneeId');
  const assignedMember = members.find(member => member.id === assignee);

  const memberOptions = members
    .filter(
      member =>
        member === assignedMember || taskLocations.some(({ id }) => canAccessLocation(member, id)),
    )
    .map(({ id, name, role }) => ({
      value: id,
      label: name,
      description: ROLE_LABELS[role],
      icon: UserIcon,
    }));
  const options = [...ROLE_OPTIONS, ...memberOptions];
  const unassignedLocations = taskLocations.filter(
    ({ id }) => assignedMember && !canAccessLocation(assignedMember, id),
  );

  return (
    <FormSelectField
      variant="row"
      name="assignee"
      label="Assigned to"
      icon={UserIcon}
      valueText={options.find(option => option.value === assignee)?.label ?? 'A team member'}
      hint={
        unassignedLocations.length > 0
          ? `Unassigned at ${summarizeLocations(unassignedLocations)}, where they do not work`
          : 'Who is assigned and reminded'
      }
      error={error}
      options={options}
    />
  );
}

export function AssignmentSection({ equipment, taskLocations }: AssignmentSectionProps) {
  const equipmentIds = useFormField<string[]>('equipmentIds').value;
  const hasLinkedEquipment = equipmentIds.length > 0;
  const selectableEquipment = equipment.filter(
    ({ id, retired }) => !retired || equipmentIds.includes(id),
  );
  return (
    <>
      <SectionTitle title="Where and who" />
      <RowGroup>
        {!hasLinkedEquipment && <LocationsRow />}
        {(hasLinkedEquipment || selectableEquipment.length > 0) && (
          <EquipmentRow equipment={selectableEquipment} taskLocations={taskLocations} />
        )}
        <AssigneeRow taskLocations={taskLocations} />
      </RowGroup>
    </>
  );
}

import { ROLE_LABELS, type Task } from '@sidetowel/shared';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { UserPlusIcon } from '../../components/icons';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { ANY_ROLE_LABELS } from '../../components/tasks/task-text';
import { useAsyncAction, useFeedback } from '../../hooks/useFeedback';
import { useLocationMembers } from '../../hooks/useLocationMembers';
import { useAssignTaskMutation } from '../../store/endpoints/tasks';

export function ReassignButton({ task }: { task: Task }) {
  const { showToast } = useFeedback();
  const [isOpen, setIsOpen] = useState(false);
  const members = useLocationMembers(task.locationId);
  const [assignTask] = useAssignTaskMutation();
  const [reassign] = useAsyncAction(async (assigneeId: string | null) => {
    const { assigneeName } = await assignTask({ id: task.id, assigneeId }).unwrap();
    showToast(assigneeName ? `Assigned to ${assigneeName}` : 'Unassigned');
  });
  const unassignedLabel = task.assigneeRole
    ? ANY_ROLE_LABELS[task.assigneeRole]
    : 'No one in particular';
  const memberOptions = members.map(({ id, name, role }) => ({
    value: id,
    label: name,
    description: ROLE_LABELS[role],
  }));

  return (
    <>
      <IconButton icon={UserPlusIcon} label="Reassign" isOutlined onPress={() => setIsOpen(true)} />
      <OptionSheet
        title="Assign this task"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{ value: null, label: unassignedLabel }, ...memberOptions]}
        selectedValues={[task.assigneeId]}
        onSelect={reassign}
      />
    </>
  );
}

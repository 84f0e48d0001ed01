import type { Equipment } from '@sidetowel/shared';
import { ActionButton } from '../../components/ActionButton';
import { ArchiveIcon, ArchiveRestoreIcon } from '../../components/icons';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAsyncAction, useFeedback } from '../../hooks/useFeedback';
import { useUpdateEquipmentMutation } from '../../store/endpoints/equipment';

export function RetireButton({ equipment: { id, name } }: { equipment: Equipment }) {
  const [updateEquipment] = useUpdateEquipmentMutation();
  const [retireEquipment, isRetiring] = useConfirmedAction({
    title: `Retire “${name}”?`,
    message: 'Its tasks stop and its history is kept. You can return it to service later.',
    confirmLabel: 'Retire',
    action: () => updateEquipment({ id, retired: true }).unwrap(),
    successMessage: 'Equipment retired',
  });
  return (
    <ActionButton
      label="Retire equipment"
      icon={ArchiveIcon}
      variant="destructiveText"
      size="small"
      isLoading={isRetiring}
      onPress={retireEquipment}
    />
  );
}

export function ReturnToServiceButton({ equipment: { id } }: { equipment: Equipment }) {
  const { showToast } = useFeedback();
  const [updateEquipment] = useUpdateEquipmentMutation();
  const [restoreEquipment, isRestoring] = useAsyncAction(async () => {
    await updateEquipment({ id, retired: false }).unwrap();
    showToast('Back in service');
  });
  return (
    <ActionButton
      label="Return to service"
      icon={ArchiveRestoreIcon}
      isLoading={isRestoring}
      onPress={restoreEquipment}
    />
  );
}

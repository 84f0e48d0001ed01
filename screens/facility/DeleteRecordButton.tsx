import { ActionButton } from '../../components/ActionButton';
import { TrashIcon } from '../../components/icons';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useAppNavigation } from '../../hooks/useNavigation';

interface DeleteRecordButtonProps {
  label: string;
  recordName: string;
  /** Says what is deleted with the record. */
  warning: string;
  deleteRecord(): Promise<unknown>;
}

export function DeleteRecordButton({
  label,
  recordName,
  warning,
  deleteRecord,
}: DeleteRecordButtonProps) {
  const navigation = useAppNavigation();
  const [confirmDeletion, isRunning] = useConfirmedAction({
    title: `Delete “${recordName}”?`,
    message: `${warning} This cannot be undone.`,
    confirmLabel: 'Delete',
    successMessage: `${recordName} deleted`,
    async action() {
      await deleteRecord();
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <ActionButton
      label={label}
      icon={TrashIcon}
      variant="destructiveText"
      size="small"
      isLoading={isRunning}
      onPress={confirmDeletion}
    />
  );
}

import { canManage, formatDate } from '@sidetowel/shared';
import { ActionButton } from '../../components/ActionButton';
import { Badge } from '../../components/Badge';
import { ArchiveIcon, ArchiveRestoreIcon, PlusIcon } from '../../components/icons';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useAsyncAction, useFeedback } from '../../hooks/useFeedback';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import { useUser } from '../../hooks/useUser';
import { api } from '../../store/api';
import {
  useDeleteEquipmentMutation,
  useUpdateEquipmentMutation,
} from '../../store/endpoints/equipment';
import { DeleteRecordButton } from '../facility/DeleteRecordButton';
import { FilesSection, NotesSection } from '../facility/record-sections';
import { RecordDetailScreen, RecordFallbackScreen } from '../facility/RecordDetailScreen';
import { useConfirmedAction } from '../facility/useConfirmedAction';
import { getEquipmentIcon } from './equipment-types';
import { MaintenancePlan } from './MaintenancePlan';
import { MaintenanceTasks } from './MaintenanceTasks';
import { useEquipmentRecord } from './useEquipmentRecord';

export function EquipmentDetailScreen() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { equipmentId } = useRouteParams<'EquipmentDetail'>();
  const canEdit = canManage(useUser());
  const { showToast } = useFeedback();
  const [updateEquipment] = useUpdateEquipmentMutation();
  const [deleteEquipment] = useDeleteEquipmentMutation();
  const setRetired = (retired: boolean) => updateEquipment({ id: equipmentId, retired }).unwrap();
  const [runConfirmedAction, isRetiring] = useConfirmedAction();
  const [restoreEquipment, isRestoring] = useAsyncAction(async () => {
    await setRetired(false);
    showToast('Back in service');
  });
  const { query, equipment } = useEquipmentRecord(equipmentId);
  if (!equipment) return <RecordFallbackScreen title="Equipment" query={query} />;

  const { name, type, installDate, retired } = equipment;

  const confirmRetirement = () =>
    runConfirmedAction({
      title: `Retire “${name}”?`,
      message: 'Its tasks stop and its history is kept. You can return it to service later.',
      confirmLabel: 'Retire',
      successMessage: `${name} retired`,
      action: () => setRetired(true),
    });

  function refetchWithMaintenance() {
    dispatch(api.util.invalidateTags(['Task', 'Template']));
    return query.refetch();
  }

  const mainButton = retired ? (
    <ActionButton
      label="Return to service"
      icon={ArchiveRestoreIcon}
      isLoading={isRestoring}
      onPress={restoreEquipment}
    />
  ) : (
    <ActionButton
      label="Add maintenance"
      icon={PlusIcon}
      onPress={() => navigation.navigate('TemplateEditor', { equipmentId })}
    />
  );

  return (
    <RecordDetailScreen
      title={name}
      locationId={equipment.locationId}
      query={{ ...query, refetch: refetchWithMaintenance }}
      onEdit={() => navigation.navigate('EquipmentForm', { equipmentId })}
      mainButton={canEdit && mainButton}
      removalButton={
        <>
          {!retired && (
            <ActionButton
              label="Retire equipment"
              icon={ArchiveIcon}
              variant="destructiveText"
              size="small"
              isLoading={isRetiring}
              onPress={confirmRetirement}
            />
          )}
          {query.currentData?.deletable && (
            <DeleteRecordButton
              label="Delete equipment"
              recordName={name}
              warning="Its notes and files are deleted with it."
              deleteRecord={() => deleteEquipment(equipmentId).unwrap()}
            />
          )}
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon={getEquipmentIcon(type)}
          tone={retired ? 'neutral' : 'brand'}
          title={type}
          subtitle={installDate ? `Installed ${formatDate(installDate, 'withYear')}` : undefined}
          trailing={
            <Badge label={retired ? 'Retired' : 'In service'} tone={retired ? 'neutral' : 'safe'} />
          }
        />
      </RowGroup>
      {!retired && <MaintenancePlan equipment={equipment} />}
      <MaintenanceTasks equipment={equipment} />
      <NotesSection notes={equipment.notes} />
      <FilesSection attachments={equipment.attachments} />
    </RecordDetailScreen>
  );
}

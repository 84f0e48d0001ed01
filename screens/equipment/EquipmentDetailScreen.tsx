import { canManage, formatDate } from '@sidetowel/shared';
import { ActionButton } from '../../components/ActionButton';
import { PlusIcon } from '../../components/icons';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useAppDispatch } from '../../hooks/useStore';
import { useUser } from '../../hooks/useUser';
import { api } from '../../store/api';
import { useDeleteEquipmentMutation } from '../../store/endpoints/equipment';
import { DeleteRecordButton } from '../facility/DeleteRecordButton';
import { FilesSection, NotesSection } from '../facility/record-sections';
import { RecordDetailScreen } from '../facility/RecordDetailScreen';
import { RecordSummaryCard } from '../facility/RecordSummaryCard';
import { getEquipmentIcon } from './equipment-types';
import { MaintenancePlan } from './MaintenancePlan';
import { MaintenanceTasks } from './MaintenanceTasks';
import { RetireButton, ReturnToServiceButton } from './retirement-buttons';
import { useEquipmentRecord } from './useEquipmentRecord';

export function EquipmentDetailScreen() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { equipmentId } = useRouteParams<'EquipmentDetail'>();
  const canEdit = canManage(useUser());
  const [deleteEquipment] = useDeleteEquipmentMutation();
  const { query, equipment } = useEquipmentRecord(equipmentId);
  if (!equipment) return <FallbackScreen title="Equipment" query={query} />;

  const { name, type, installDate, retired } = equipment;

  function refetchWithMaintenance() {
    dispatch(api.util.invalidateTags(['Task', 'Template']));
    return query.refetch();
  }

  const mainButton = retired ? (
    <ReturnToServiceButton equipment={equipment} />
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
          {!retired && <RetireButton equipment={equipment} />}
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
      <RecordSummaryCard
        icon={getEquipmentIcon(type)}
        tone={retired ? 'neutral' : 'safe'}
        label="Type"
        statusLabel={retired ? 'Retired' : 'In service'}
        value={type}
        caption={
          installDate ? `Installed ${formatDate(installDate, 'withYear')}` : 'No install date'
        }
      />
      {!retired && <MaintenancePlan equipment={equipment} />}
      <MaintenanceTasks equipment={equipment} />
      <NotesSection notes={equipment.notes} />
      <FilesSection attachments={equipment.attachments} />
    </RecordDetailScreen>
  );
}

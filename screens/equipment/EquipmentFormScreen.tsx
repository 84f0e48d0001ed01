import { createEquipmentSchema, type Equipment } from '@sidetowel/shared';
import { FormDateTimeField } from '../../components/forms/FormDateTimeField';
import { FormTextField } from '../../components/forms/FormTextField';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { useDefaultLocationId } from '../../hooks/useDefaultLocationId';
import { useRouteParams } from '../../hooks/useNavigation';
import {
  useCreateEquipmentMutation,
  useUpdateEquipmentMutation,
} from '../../store/endpoints/equipment';
import { FormLocationField } from '../facility/FormLocationField';
import { FormPresetField } from '../facility/FormPresetField';
import { RecordFormScreen } from '../facility/RecordFormScreen';
import { useLocalToday } from '../facility/useLocalToday';
import { useRecordForm } from '../facility/useRecordForm';
import { EQUIPMENT_TYPES, getEquipmentIcon } from './equipment-types';
import { useEquipmentRecord } from './useEquipmentRecord';

function EquipmentForm({ equipment }: { equipment: Equipment | undefined }) {
  const defaultLocationId = useDefaultLocationId();
  const getToday = useLocalToday();
  const [createEquipment] = useCreateEquipmentMutation();
  const [updateEquipment] = useUpdateEquipmentMutation();

  const form = useRecordForm({
    initialValues: {
      locationId: equipment?.locationId ?? defaultLocationId,
      name: equipment?.name ?? '',
      type: equipment?.type ?? null,
      installDate: equipment?.installDate ?? null,
      notes: equipment?.notes ?? '',
      files: equipment?.attachments ?? [],
    },
    schema: createEquipmentSchema,
    save: (input, changes) =>
      (equipment
        ? updateEquipment({ id: equipment.id, ...changes })
        : createEquipment(input)
      ).unwrap(),
    successMessage: 'Equipment saved',
  });

  return (
    <RecordFormScreen
      title={equipment ? 'Edit equipment' : 'Add equipment'}
      locationId={equipment?.locationId}
      form={form}
      filesLabel="Manual, warranty or data plate"
      submitLabel="Save equipment"
    >
      {!equipment && <FormLocationField />}
      <FormTextField name="name" label="Name" placeholder="Such as “Walk-in cooler”" />
      <FormPresetField
        name="type"
        label="Type"
        customLabel="Name of the type"
        presets={EQUIPMENT_TYPES}
        getIcon={getEquipmentIcon}
      />
      <FormDateTimeField
        name="installDate"
        label="Install date"
        placeholder="Optional"
        mode="date"
        defaultValue={getToday(form.values.locationId)}
        isClearable
      />
      <FormTextField
        name="notes"
        label="Notes"
        placeholder="Model, serial number, filter size"
        multiline
      />
    </RecordFormScreen>
  );
}

export function EquipmentFormScreen() {
  const { equipmentId } = useRouteParams<'EquipmentForm'>();
  const { query, equipment } = useEquipmentRecord(equipmentId);
  if (equipmentId && !equipment) return <FallbackScreen title="Edit equipment" query={query} />;
  return <EquipmentForm equipment={equipment} />;
}

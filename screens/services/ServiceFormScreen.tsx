import {
  addDays,
  createServiceSchema,
  formatDate,
  getDefaultIntervalDays,
  intervalDaysSchema,
  type Service,
} from '@sidetowel/shared';
import { FormDateTimeField } from '../../components/forms/FormDateTimeField';
import { FormTextField } from '../../components/forms/FormTextField';
import { RepeatIcon } from '../../components/icons';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { useDefaultLocationId } from '../../hooks/useDefaultLocationId';
import { useRouteParams } from '../../hooks/useNavigation';
import { useCreateServiceMutation, useUpdateServiceMutation } from '../../store/endpoints/services';
import { FormLocationField } from '../facility/FormLocationField';
import { RecordFormScreen } from '../facility/RecordFormScreen';
import { FormServiceCategoryField } from '../facility/FormServiceCategoryField';
import { useLocalToday } from '../facility/useLocalToday';
import { useRecordForm } from '../facility/useRecordForm';
import { FormVendorField } from './FormVendorField';
import { useServiceRecord } from './useServiceRecord';

/** `intervalDays` is null until it is edited, and until then follows the category's default. */
function getIntervalText(values: { intervalDays: string | null; category: string | null }): string {
  return values.intervalDays ?? String(getDefaultIntervalDays(values.category ?? '') ?? '');
}

function ServiceForm({ service }: { service: Service | undefined }) {
  const defaultLocationId = useDefaultLocationId();
  const getToday = useLocalToday();
  const [createService] = useCreateServiceMutation();
  const [updateService] = useUpdateServiceMutation();

  const form = useRecordForm({
    initialValues: {
      locationId: service?.locationId ?? defaultLocationId,
      category: service?.category ?? null,
      vendorId: service?.vendorId ?? null,
      intervalDays: service ? String(service.intervalDays) : null,
      lastDoneAt: service?.lastDoneAt ?? null,
      nextDueAt: service?.nextDueAt ?? null,
      notes: service?.notes ?? '',
      files: service?.attachments ?? [],
    },
    schema: createServiceSchema,
    toInput: values => ({
      ...values,
      intervalDays: Number(getIntervalText(values)),
      nextDueAt: values.lastDoneAt ? null : values.nextDueAt,
    }),
    save: (input, changes) =>
      (service ? updateService({ id: service.id, ...changes }) : createService(input)).unwrap(),
    successMessage: 'Service saved',
  });

  const { category, locationId, lastDoneAt } = form.values;
  const today = getToday(locationId);
  const defaultInterval = getDefaultIntervalDays(category ?? '');
  const intervalText = getIntervalText(form.values);
  const intervalDays = intervalDaysSchema.safeParse(Number(intervalText)).data;
  const nextDueAt = lastDoneAt && intervalDays ? addDays(lastDoneAt, intervalDays) : undefined;

  return (
    <RecordFormScreen
      title={service ? 'Edit service' : 'Add service'}
      locationId={service?.locationId}
      form={form}
      filesLabel="Contract or certificate"
      footerText={nextDueAt && `Next due ${formatDate(nextDueAt, 'withYear')}`}
      submitLabel="Save service"
    >
      {!service && <FormLocationField />}
      <FormServiceCategoryField />
      <FormVendorField />
      <FormTextField
        name="intervalDays"
        label="Days between visits"
        hint={defaultInterval ? `${defaultInterval} is common. Check your local rules.` : undefined}
        icon={RepeatIcon}
        inputMode="numeric"
        value={intervalText}
      />
      {!service && (
        <FormDateTimeField
          name="lastDoneAt"
          label="Last done"
          placeholder="Not yet"
          mode="date"
          defaultValue={today}
          maximumDate={today}
          isClearable
        />
      )}
      {!lastDoneAt && (
        <FormDateTimeField
          name="nextDueAt"
          label="First due"
          placeholder="Today"
          mode="date"
          defaultValue={today}
        />
      )}
      <FormTextField name="notes" label="Notes" placeholder="Optional" multiline />
    </RecordFormScreen>
  );
}

export function ServiceFormScreen() {
  const { serviceId } = useRouteParams<'ServiceForm'>();
  const { query, service } = useServiceRecord(serviceId);
  if (serviceId && !service) return <FallbackScreen title="Edit service" query={query} />;
  return <ServiceForm service={service} />;
}

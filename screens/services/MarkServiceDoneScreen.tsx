import {
  formatDate,
  getDueDateAfterVisit,
  markServiceDoneSchema,
  type Service,
} from '@sidetowel/shared';
import { FormDateTimeField } from '../../components/forms/FormDateTimeField';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { useRouteParams } from '../../hooks/useNavigation';
import { useMarkServiceDoneMutation } from '../../store/endpoints/services';
import { RecordFormScreen } from '../facility/RecordFormScreen';
import { useLocalToday } from '../facility/useLocalToday';
import { useRecordForm } from '../facility/useRecordForm';
import { useServiceRecord } from './useServiceRecord';

function VisitForm({ service }: { service: Service }) {
  const getToday = useLocalToday();
  const today = getToday(service.locationId);
  const [markServiceDone] = useMarkServiceDoneMutation();
  const form = useRecordForm({
    initialValues: { date: today, files: [] },
    schema: markServiceDoneSchema,
    save: input => markServiceDone({ id: service.id, ...input }).unwrap(),
    successMessage: 'Visit saved',
  });
  const nextDueAt = getDueDateAfterVisit(service, form.values.date);
  const dueText = formatDate(nextDueAt, 'withYear');

  return (
    <RecordFormScreen
      title="Mark done"
      subtitle={service.category}
      locationId={service.locationId}
      form={form}
      filesLabel="Certificate or report (optional)"
      footerText={
        nextDueAt === service.nextDueAt ? `Next due stays ${dueText}` : `Next due ${dueText}`
      }
      submitLabel="Save visit"
    >
      <FormDateTimeField
        name="date"
        label="Done on"
        hint="To add a certificate to a past visit, choose that visit’s date"
        mode="date"
        defaultValue={today}
        maximumDate={today}
      />
    </RecordFormScreen>
  );
}

export function MarkServiceDoneScreen() {
  const { query, service } = useServiceRecord(useRouteParams<'MarkServiceDone'>().serviceId);
  if (!service) return <FallbackScreen title="Mark done" query={query} />;
  return <VisitForm service={service} />;
}

import {
  canManage,
  countDaysBetween,
  formatDate,
  formatPhone,
  getServiceStatus,
  SERVICE_STATUS_LABELS,
} from '@sidetowel/shared';
import pluralize from 'pluralize';
import { ActionButton } from '../../components/ActionButton';
import { CheckIcon, SearchIcon, StoreIcon } from '../../components/icons';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { joinDetails, ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { ProgressBar } from '../../components/ProgressBar';
import { SectionTitle } from '../../components/SectionTitle';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { useDeleteServiceMutation } from '../../store/endpoints/services';
import { DeleteRecordButton } from '../facility/DeleteRecordButton';
import { FilesSection, HistoryFallback, NotesSection } from '../facility/record-sections';
import { RecordDetailScreen } from '../facility/RecordDetailScreen';
import { getServiceCategoryIcon } from '../facility/service-category-icons';
import { RecordSummaryCard } from '../facility/RecordSummaryCard';
import { useLocalToday } from '../facility/useLocalToday';
import { CallButton } from '../vendors/CallButton';
import { describeDueDate, SERVICE_STATUS_TONES } from './service-display';
import { useServiceRecord } from './useServiceRecord';
import { VisitHistory } from './VisitHistory';

export function ServiceDetailScreen() {
  const navigation = useAppNavigation();
  const { serviceId } = useRouteParams<'ServiceDetail'>();
  const canEdit = canManage(useUser());
  const getToday = useLocalToday();
  const [deleteService] = useDeleteServiceMutation();
  const { query, service } = useServiceRecord(serviceId);
  if (!service) return <FallbackScreen title="Service" query={query} />;

  const { category, locationId, vendor, intervalDays, lastDoneAt, nextDueAt } = service;
  const today = getToday(locationId);
  const status = getServiceStatus(service, today);
  const tone = SERVICE_STATUS_TONES[status];

  return (
    <RecordDetailScreen
      title={category}
      locationId={locationId}
      query={query}
      onEdit={() => navigation.navigate('ServiceForm', { serviceId })}
      mainButton={
        canEdit && (
          <ActionButton
            label="Mark done"
            icon={CheckIcon}
            onPress={() => navigation.navigate('MarkServiceDone', { serviceId })}
          />
        )
      }
      removalButton={
        <DeleteRecordButton
          label="Delete service"
          recordName={category}
          warning="Its past visits and certificates are deleted with it."
          deleteRecord={() => deleteService(serviceId).unwrap()}
        />
      }
    >
      <RecordSummaryCard
        icon={getServiceCategoryIcon(category)}
        tone={tone}
        label="Next due"
        statusLabel={SERVICE_STATUS_LABELS[status]}
        value={formatDate(nextDueAt, 'withYear')}
        caption={joinDetails(
          describeDueDate(nextDueAt, today),
          `Every ${pluralize('day', intervalDays, intervalDays > 1)}`,
        )}
      >
        {lastDoneAt ? (
          <ProgressBar
            label="Time since the last visit"
            tone={tone}
            fraction={Math.min(1, countDaysBetween(lastDoneAt, today) / intervalDays)}
          />
        ) : null}
      </RecordSummaryCard>
      <RowGroup>
        {vendor ? (
          <ListRow
            icon={StoreIcon}
            title={vendor.name}
            titleLineCount={2}
            subtitle={formatPhone(vendor.phone)}
            accessory={<CallButton vendor={vendor} size="small" />}
            onPress={() => navigation.navigate('VendorDetail', { vendorId: vendor.id })}
          />
        ) : (
          <ListRow
            icon={SearchIcon}
            title="Find a vendor"
            subtitle="None is linked to this service"
            onPress={() => navigation.navigate('FindVendor', { category, locationId })}
          />
        )}
      </RowGroup>
      <NotesSection notes={service.notes} />
      <FilesSection attachments={service.attachments} />
      <SectionTitle title="Past visits" />
      {query.currentData ? (
        <VisitHistory visits={query.currentData.visits} />
      ) : (
        <HistoryFallback query={query} />
      )}
    </RecordDetailScreen>
  );
}

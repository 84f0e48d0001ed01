import { formatPhone } from '@sidetowel/shared';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { Notice } from '../../components/Notice';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useDeleteVendorMutation } from '../../store/endpoints/vendors';
import { DeleteRecordButton } from '../facility/DeleteRecordButton';
import { FilesSection } from '../facility/record-sections';
import { RecordDetailScreen } from '../facility/RecordDetailScreen';
import { getServiceCategoryIcon } from '../facility/service-category-icons';
import { RecordSummaryCard } from '../facility/RecordSummaryCard';
import { CallButton } from './CallButton';
import { useVendorRecord } from './useVendorRecord';

export function VendorDetailScreen() {
  const navigation = useAppNavigation();
  const { vendorId } = useRouteParams<'VendorDetail'>();
  const [deleteVendor] = useDeleteVendorMutation();
  const { query, vendor } = useVendorRecord(vendorId);
  if (!vendor) return <FallbackScreen title="Vendor" query={query} />;

  const isOwnVendor = vendor.orgId !== null;
  return (
    <RecordDetailScreen
      title={vendor.name}
      query={query}
      onEdit={isOwnVendor ? () => navigation.navigate('VendorForm', { vendorId }) : undefined}
      mainButton={<CallButton vendor={vendor} size="large" />}
      removalButton={
        isOwnVendor && (
          <DeleteRecordButton
            label="Delete vendor"
            recordName={vendor.name}
            warning="It is removed from every location and service, and its files are deleted. Past visits keep its name."
            deleteRecord={() => deleteVendor(vendorId).unwrap()}
          />
        )
      }
    >
      <RecordSummaryCard
        icon={getServiceCategoryIcon(vendor.category)}
        tone="brand"
        label="Phone"
        statusLabel={isOwnVendor ? 'Your vendor' : 'Directory'}
        value={formatPhone(vendor.phone)}
        caption={`${vendor.category} in ${vendor.city}`}
      />
      {!isOwnVendor && (
        <Notice message="This entry comes from the shared directory, so it cannot be edited here." />
      )}
      <FilesSection attachments={vendor.attachments} />
    </RecordDetailScreen>
  );
}

import {
  addDays,
  formatDate,
  renewDocumentSchema,
  type RenewableDocument,
} from '@sidetowel/shared';
import { FormDateTimeField } from '../../components/forms/FormDateTimeField';
import { HistoryIcon } from '../../components/icons';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { joinDetails } from '../../components/lists/ListRow';
import { Notice } from '../../components/Notice';
import { useRouteParams } from '../../hooks/useNavigation';
import { useRenewDocumentMutation } from '../../store/endpoints/documents';
import { RecordFormScreen } from '../facility/RecordFormScreen';
import { useRecordForm } from '../facility/useRecordForm';
import { useDocumentRecord } from './useDocumentRecord';

/** Only positions the picker. Terms differ by state, so the date is never filled in. */
const PICKER_OFFSET_DAYS = 365;

function RenewalForm({ document }: { document: RenewableDocument }) {
  const [renewDocument] = useRenewDocumentMutation();
  const form = useRecordForm({
    initialValues: { expiresAt: null, files: [] },
    schema: renewDocumentSchema,
    save: input => renewDocument({ id: document.id, ...input }).unwrap(),
    successMessage: 'Document renewed',
  });

  return (
    <RecordFormScreen
      title="Renew"
      subtitle={joinDetails(document.name, document.holderName)}
      locationId={document.locationId}
      form={form}
      filesLabel="New photo or scan"
      submitLabel="Save renewal"
    >
      <Notice
        icon={HistoryIcon}
        message={`The version valid until ${formatDate(document.expiresAt, 'withYear')} stays on record with its files.`}
      />
      <FormDateTimeField
        name="expiresAt"
        label="New expiry date"
        hint="As printed on the new document"
        mode="date"
        minimumDate={addDays(document.expiresAt, 1)}
        defaultValue={addDays(document.expiresAt, PICKER_OFFSET_DAYS)}
      />
    </RecordFormScreen>
  );
}

export function RenewDocumentScreen() {
  const { query, document } = useDocumentRecord(useRouteParams<'RenewDocument'>().documentId);
  if (!document) return <FallbackScreen title="Renew" query={query} />;
  return <RenewalForm document={document} />;
}

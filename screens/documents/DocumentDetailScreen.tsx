import {
  canManage,
  DOCUMENT_STATUS_LABELS,
  formatDate,
  getDocumentStatus,
} from '@sidetowel/shared';
import { ActionButton } from '../../components/ActionButton';
import { BellIcon, PaperclipIcon, RefreshCwIcon, UserIcon } from '../../components/icons';
import { FallbackScreen } from '../../components/layout/FallbackScreen';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useUser } from '../../hooks/useUser';
import { useDeleteDocumentMutation } from '../../store/endpoints/documents';
import { DeleteRecordButton } from '../facility/DeleteRecordButton';
import { FilesSection, HistoryFallback } from '../facility/record-sections';
import { RecordDetailScreen } from '../facility/RecordDetailScreen';
import { RecordSummaryCard } from '../facility/RecordSummaryCard';
import { useLocalToday } from '../facility/useLocalToday';
import {
  describeRemainingTime,
  describeReminderLead,
  DOCUMENT_KIND_ICONS,
  DOCUMENT_STATUS_TONES,
} from './document-display';
import { RenewalHistory } from './RenewalHistory';
import { useDocumentRecord } from './useDocumentRecord';

export function DocumentDetailScreen() {
  const navigation = useAppNavigation();
  const { documentId } = useRouteParams<'DocumentDetail'>();
  const canEdit = canManage(useUser());
  const getToday = useLocalToday();
  const [deleteDocument] = useDeleteDocumentMutation();
  const { query, document } = useDocumentRecord(documentId);
  if (!document) return <FallbackScreen title="Document" query={query} />;

  const today = getToday(document.locationId);
  const status = getDocumentStatus(document, today);
  const openForm = () => navigation.navigate('DocumentForm', { documentId });

  return (
    <RecordDetailScreen
      title={document.name}
      locationId={document.locationId}
      query={query}
      onEdit={openForm}
      mainButton={
        canEdit && (
          <ActionButton
            label="Renew"
            icon={RefreshCwIcon}
            onPress={() => navigation.navigate('RenewDocument', { documentId })}
          />
        )
      }
      removalButton={
        <DeleteRecordButton
          label="Delete document"
          recordName={document.name}
          warning="Its files and earlier versions are deleted with it."
          deleteRecord={() => deleteDocument(documentId).unwrap()}
        />
      }
    >
      <RecordSummaryCard
        icon={DOCUMENT_KIND_ICONS[document.kind]}
        tone={DOCUMENT_STATUS_TONES[status]}
        label="Expiry date"
        statusLabel={DOCUMENT_STATUS_LABELS[status]}
        value={formatDate(document.expiresAt, 'withYear')}
        caption={describeRemainingTime(document.expiresAt, today)}
      />
      <RowGroup>
        {document.holderName ? (
          <ListRow
            icon={UserIcon}
            title={document.holderName}
            subtitle={document.holderId ? 'Holder, linked to their account' : 'Holder'}
          />
        ) : null}
        <ListRow
          icon={BellIcon}
          title={describeReminderLead(document.remindDaysBefore)}
          subtitle="Expiry warning"
        />
        {document.attachments.length === 0 && (
          <ListRow
            icon={PaperclipIcon}
            tone="neutral"
            title="No file yet"
            subtitle={canEdit ? 'Add a photo to show an inspector' : 'Your manager can add a photo'}
            onPress={canEdit ? openForm : undefined}
          />
        )}
      </RowGroup>
      <FilesSection attachments={document.attachments} />
      {query.currentData ? (
        <RenewalHistory renewals={query.currentData.renewals} />
      ) : (
        <HistoryFallback query={query} />
      )}
    </RecordDetailScreen>
  );
}

import { getDocumentStatus, type RenewableDocument } from '@sidetowel/shared';
import { useState } from 'react';
import { FileBadgeIcon } from '../../components/icons';
import { useAppNavigation, useRouteParams } from '../../hooks/useNavigation';
import { useSearchDocumentsInfiniteQuery } from '../../store/endpoints/documents';
import { groupByAttention } from '../facility/group-by-attention';
import { RecordListScreen } from '../facility/RecordListScreen';
import { useLocalToday } from '../facility/useLocalToday';
import { useSearchableList } from '../facility/useSearchableList';
import { DocumentFilterChips, type DocumentFilters } from './DocumentFilterChips';
import { DocumentRow } from './DocumentRow';

export function DocumentsScreen() {
  const navigation = useAppNavigation();
  const params = useRouteParams<'Documents'>();
  const getToday = useLocalToday();
  const [filters, setFilters] = useState<DocumentFilters>({ status: params?.status });
  const { kind, status } = filters;
  const getStatus = (document: RenewableDocument) =>
    getDocumentStatus(document, getToday(document.locationId));

  const list = useSearchableList<RenewableDocument>({
    useListQuery: useSearchDocumentsInfiniteQuery,
    getSearchValues: document => [document.name, document.holderName],
    filters,
    matchesFilters: document =>
      (!kind || document.kind === kind) && (!status || getStatus(document) === status),
  });

  return (
    <RecordListScreen
      title="Documents"
      recordType="document"
      searchLabel="Search documents"
      list={list}
      sections={groupByAttention(list.items, document => getStatus(document) !== 'valid')}
      renderItem={(document, locationName) => (
        <DocumentRow
          document={document}
          today={getToday(document.locationId)}
          locationName={locationName}
        />
      )}
      filterChips={<DocumentFilterChips filters={filters} onChange={setFilters} />}
      onClearFilterChips={() => setFilters({})}
      addAction={{
        label: 'Add a document',
        onPress: () => navigation.navigate('DocumentForm', { kind }),
      }}
      emptyMessage={{
        icon: FileBadgeIcon,
        title: 'No documents yet',
        message: 'Add licenses and food handler cards to be reminded before they expire.',
      }}
    />
  );
}

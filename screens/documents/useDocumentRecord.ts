import { skipToken } from '@reduxjs/toolkit/query';
import { selectListedDocument, useGetDocumentQuery } from '../../store/endpoints/documents';
import { useAvailableRecord } from '../facility/useAvailableRecord';

export function useDocumentRecord(id: string | undefined) {
  const query = useGetDocumentQuery(id ?? skipToken);
  const document = useAvailableRecord(query, state => selectListedDocument(state, id));
  return { query, document };
}

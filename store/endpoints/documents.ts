import type {
  CreateDocumentInput,
  DocumentDetail,
  DocumentListQuery,
  ListFilters,
  Page,
  RenewDocumentInput,
  RenewableDocument,
  UpdateDocumentInput,
} from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api, CURSOR_PAGING } from '../api';
import { findListedRecord, type ApiRootState } from './find-listed-record';

type DocumentFilters = ListFilters<DocumentListQuery>;

export const documentsApi = api.injectEndpoints({
  endpoints: build => ({
    searchDocuments: build.infiniteQuery<Page<RenewableDocument>, DocumentFilters, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: API_PATHS.documents,
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Document', 'Member'],
    }),
    getDocument: build.query<DocumentDetail, string>({
      query: id => ({ url: API_PATHS.document(id) }),
      providesTags: ['Document', 'Member'],
    }),
    createDocument: build.mutation<DocumentDetail, CreateDocumentInput>({
      query: data => ({ method: 'POST', url: API_PATHS.documents, data }),
      invalidatesTags: ['Document'],
    }),
    updateDocument: build.mutation<DocumentDetail, UpdateDocumentInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: API_PATHS.document(id), data }),
      invalidatesTags: ['Document'],
    }),
    deleteDocument: build.mutation<void, string>({
      query: id => ({ method: 'DELETE', url: API_PATHS.document(id) }),
      invalidatesTags: ['Document'],
    }),
    renewDocument: build.mutation<DocumentDetail, RenewDocumentInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'POST', url: API_PATHS.renewDocument(id), data }),
      invalidatesTags: ['Document'],
    }),
  }),
});

export function selectListedDocument(state: ApiRootState, id: string | undefined) {
  const lists = documentsApi.util
    .selectCachedArgsForQuery(state, 'searchDocuments')
    .map(filters => documentsApi.endpoints.searchDocuments.select(filters)(state));
  return findListedRecord(lists, id);
}

export const {
  useSearchDocumentsInfiniteQuery,
  useGetDocumentQuery,
  useCreateDocumentMutation,
  useUpdateDocumentMutation,
  useDeleteDocumentMutation,
  useRenewDocumentMutation,
} = documentsApi;

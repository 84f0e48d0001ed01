import type { CreateTemplateRequest, Template, UpdateTemplateInput } from '@sidetowel/shared';
import type { ApiRequest } from '../../services/api-client';
import { API_PATHS } from '../../services/api-paths';
import { api } from '../api';

/** An update if it has a `version`, otherwise a new template. */
export type TemplateWrite = CreateTemplateRequest | (UpdateTemplateInput & { id: string });

function toWriteRequest(write: TemplateWrite): ApiRequest {
  if (!('version' in write)) return { method: 'POST', url: API_PATHS.templates, data: write };
  const { id, ...data } = write;
  return { method: 'PATCH', url: API_PATHS.template(id), data };
}

export const templatesApi = api.injectEndpoints({
  endpoints: build => ({
    /** Every template that the user can see, by title. Archived ones are included. */
    listTemplates: build.query<Template[], void>({
      query: () => ({ url: API_PATHS.templates, fetchesAllPages: true }),
      // Deleting a location, a piece of equipment or a member removes it from templates.
      providesTags: ['Template', 'Location', 'Equipment', 'Member'],
    }),
    getTemplate: build.query<Template, string>({
      query: id => ({ url: API_PATHS.template(id) }),
    }),
    saveTemplate: build.mutation<Template, TemplateWrite>({
      query: toWriteRequest,
      invalidatesTags: ['Template', 'Task'],
    }),
    /** Saves in order and stops at the first failure. Lists are refetched once, at the end. */
    saveTemplates: build.mutation<null, TemplateWrite[]>({
      async queryFn(writes, _api, _extraOptions, sendRequest) {
        for (const write of writes) {
          const { error } = await sendRequest(toWriteRequest(write));
          if (error) return { error };
        }
        return { data: null };
      },
      invalidatesTags: ['Template', 'Task'],
    }),
  }),
});

export const {
  useListTemplatesQuery,
  useLazyListTemplatesQuery,
  useGetTemplateQuery,
  useLazyGetTemplateQuery,
  useSaveTemplateMutation,
  useSaveTemplatesMutation,
} = templatesApi;

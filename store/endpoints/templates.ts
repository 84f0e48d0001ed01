import type { CreateTemplateInput, Template, UpdateTemplateInput } from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api } from '../api';

const templatesApi = api.injectEndpoints({
  endpoints: build => ({
    /** Every template that the user can see, by title. Archived ones are included. */
    listTemplates: build.query<Template[], void>({
      query: () => ({ url: API_PATHS.templates, fetchesAllPages: true }),
      providesTags: ['Template', 'Location', 'Equipment', 'Member'],
    }),
    createTemplate: build.mutation<Template, CreateTemplateInput>({
      query: data => ({ method: 'POST', url: API_PATHS.templates, data }),
      invalidatesTags: ['Template', 'Task'],
    }),
    updateTemplate: build.mutation<Template, UpdateTemplateInput & { id: string }>({
      query: ({ id, ...data }) => ({ method: 'PATCH', url: API_PATHS.template(id), data }),
      invalidatesTags: ['Template', 'Task'],
    }),
  }),
});

export const { useListTemplatesQuery, useCreateTemplateMutation, useUpdateTemplateMutation } =
  templatesApi;

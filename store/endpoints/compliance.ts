import type {
  ComplianceQuery,
  ComplianceReport,
  Dashboard,
  DashboardQuery,
} from '@sidetowel/shared';
import { API_PATHS } from '../../services/api-paths';
import { api } from '../api';

const complianceApi = api.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query<Dashboard, DashboardQuery>({
      query: params => ({ url: API_PATHS.dashboard, params }),
      providesTags: ['Task', 'Run', 'Template', 'Document', 'Location'],
    }),
    getComplianceReport: build.query<ComplianceReport, ComplianceQuery>({
      query: params => ({ url: API_PATHS.compliance, params }),
      providesTags: ['Task', 'Run', 'Template', 'Location'],
    }),
  }),
});

export const { useGetDashboardQuery, useGetComplianceReportQuery } = complianceApi;

import { MINUTE_MS, type ComplianceQuery } from '@sidetowel/shared';
import { getUsableData } from '../../components/QueryFallback';
import { usePolling } from '../../hooks/usePolling';
import { useGetComplianceReportQuery } from '../../store/endpoints/compliance';

export function useComplianceReport(reportQuery: ComplianceQuery) {
  const query = useGetComplianceReportQuery(reportQuery, usePolling(MINUTE_MS));
  return { query, report: getUsableData(query) };
}

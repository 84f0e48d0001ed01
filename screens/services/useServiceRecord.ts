import { skipToken } from '@reduxjs/toolkit/query';
import { selectListedService, useGetServiceQuery } from '../../store/endpoints/services';
import { useAvailableRecord } from '../facility/useAvailableRecord';

export function useServiceRecord(id: string | undefined) {
  const query = useGetServiceQuery(id ?? skipToken);
  const service = useAvailableRecord(query, state => selectListedService(state, id));
  return { query, service };
}

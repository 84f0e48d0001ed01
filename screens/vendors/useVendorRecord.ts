import { skipToken } from '@reduxjs/toolkit/query';
import { selectListedVendor, useGetVendorQuery } from '../../store/endpoints/vendors';
import { useAvailableRecord } from '../facility/useAvailableRecord';

export function useVendorRecord(id: string | undefined) {
  const query = useGetVendorQuery(id ?? skipToken);
  const vendor = useAvailableRecord(query, state => selectListedVendor(state, id));
  return { query, vendor };
}
